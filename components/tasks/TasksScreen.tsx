import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { HeaderActions } from '@/components/home/HeaderActions';
import type { TabScreenProps } from '@/components/navigation/routes';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { TaskList } from './TaskList';
import { TASK_FILTERS, filterTasks } from './taskFilters';
import { useMyTasks } from './useMyTasks';

export function TasksScreen({ navigation, route }: TabScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation('tasks');
  const isLoaded = useIsLoaded();
  const { data: tasks, isError, refetch } = useMyTasks();
  const filter = route.params?.filter ?? 'all';
  const options = TASK_FILTERS.map((value) => ({
    value,
    label: t(`filters.${value}`),
    count: value === filter ? filterTasks(tasks ?? [], filter).length : undefined,
  }));

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!tasks || (tasks.length === 0 && !isLoaded)) return <ListSkeleton />;
    return <TaskList key={filter} tasks={tasks} filter={filter} />;
  }

  return (
    <Screen>
      <GradientHeader variant="large" title={t('title')} actions={<HeaderActions />}>
        <SyncBadge isOnHeader />
        <SegmentedControl
          options={options}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
      </GradientHeader>
      {renderContent()}
    </Screen>
  );
}
