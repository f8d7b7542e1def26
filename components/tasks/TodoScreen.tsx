import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useIsStale } from '@/components/session/useSyncStatus';
import type { Todo } from '@/domain/documents';
import { todoQuery } from '@/services/todos/todos.queries';
import { TodoDetails } from './TodoDetails';

export function TodoScreen({ navigation, route }: ScreenProps<'Todo'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { user } = useWorkspace();
  const isLoaded = useIsLoaded();
  const isStale = useIsStale();
  const { currentData: todo, isError, refetch } = useLocalQuery(todoQuery, route.params.todoId);

  function editTodo({ id, text, assignee_id, due, customer_id }: Todo): void {
    navigation.navigate('EditTodo', {
      todoId: id,
      initialValues: { text, assignee_id, due, customer_id },
    });
  }

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (todo) return <TodoDetails todo={todo} />;
    if (todo === undefined || !isLoaded) return <ListSkeleton rowCount={4} hasMargin={false} />;
    const cause = isStale ? 'notSynced' : 'notFound';
    return (
      <EmptyState
        illustration={isStale ? 'offline' : 'tasks'}
        title={t(`todo.${cause}.title`)}
        message={t(`todo.${cause}.message`)}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('todo.title')}
        actions={
          todo?.owner_id === user.id && (
            <IconButton
              tone="header"
              icon="create-outline"
              label={t('form.editTitle')}
              onPress={() => editTodo(todo)}
            />
          )
        }
      />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
