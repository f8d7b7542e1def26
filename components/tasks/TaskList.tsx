import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { RecordOutcomeSheet } from '@/components/schedule/RecordOutcomeSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useToday } from '@/components/session/useNow';
import { useRefresh } from '@/components/session/useSyncStatus';
import { isOverdue } from '@/domain/todos/dueGroups';
import type { Task } from '@/services/todos/tasks.queries';
import { ReviewTaskRow } from './ReviewTaskRow';
import { TodoRow } from './TodoRow';
import { VisitTaskRow } from './VisitTaskRow';
import type { TaskFilter } from './taskFilters';
import { useTaskSections } from './useTaskSections';

const getTaskKey = (task: Task): string => task.id;
const getTaskKind = (task: Task): string => task.kind;

export function TaskList({ tasks, filter }: { tasks: Task[]; filter: TaskFilter }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const userId = useWorkspace().user.id;
  const today = useToday();
  const refresh = useRefresh();
  const sections = useTaskSections(tasks, filter);
  const [outcomeVisitId, setOutcomeVisitId] = useState<string | null>(null);

  const renderTask = useCallback(
    (task: Task): ReactElement => {
      // Every other due date is already in its section's heading.
      const overdueDay = isOverdue(task, today) ? task.due : null;
      switch (task.kind) {
        case 'todos':
          return (
            <TodoRow
              todo={task.todo}
              isDueDateShown={overdueDay !== null || task.todo.assignee_id !== userId}
            />
          );
        case 'visits':
          return (
            <VisitTaskRow visit={task.visit} overdueDay={overdueDay} onRecord={setOutcomeVisitId} />
          );
        case 'reviews':
          return <ReviewTaskRow review={task.review} overdueDay={overdueDay} />;
      }
    },
    [today, userId],
  );

  const addAction =
    filter === 'all' || filter === 'todos'
      ? ({
          label: t('todo.add'),
          icon: 'add',
          onPress: () => navigation.navigate('NewTodo'),
        } as const)
      : undefined;
  const hasRows = sections.some((section) => section.items.length > 0);
  return (
    <>
      <SectionedList
        sections={sections}
        getItemKey={getTaskKey}
        getItemType={getTaskKind}
        renderItem={renderTask}
        onRefresh={refresh}
        emptyState={
          <EmptyState
            illustration="tasks"
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            action={addAction}
          />
        }
        footer={
          hasRows && addAction ? (
            <Button {...addAction} variant="text" size="medium" className="self-center" />
          ) : null
        }
      />
      <RecordOutcomeSheet visitId={outcomeVisitId} onClose={() => setOutcomeVisitId(null)} />
    </>
  );
}
