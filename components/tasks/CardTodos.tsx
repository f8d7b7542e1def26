import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { ThreadLayout } from '@/components/common/messaging/ThreadLayout';
import { ListPlaceholder } from '@/components/common/states/ListPlaceholder';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { cardTodosQuery, type TodoItem } from '@/services/todos/todos.queries';
import { CardTodoComposer } from './CardTodoComposer';
import { TodoRow } from './TodoRow';

const getTodoKey = (todo: TodoItem): string => todo.id;
const renderTodo = (todo: TodoItem): ReactElement => <TodoRow todo={todo} isOnCard />;

/** The card page's To-dos tab. It must end at the bottom of the window, where its composer docks. */
export function CardTodos({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const isLoaded = useIsLoaded();
  const { currentData: todos, isError, refetch } = useLocalQuery(cardTodosQuery, cardId);
  const sections = useMemo(
    () =>
      (['open', 'done'] as const).map((key) => {
        const items = todos?.filter((todo) => todo.done === (key === 'done')) ?? [];
        return { key, items, title: t(`groups.${key}`), detail: String(items.length) };
      }),
    [t, todos],
  );

  const placeholder = (
    <ListPlaceholder
      isError={isError}
      isLoading={!todos || !isLoaded}
      onRetry={refetch}
      illustration="tasks"
      title={t('empty.card.title')}
      message={t('empty.card.message')}
    />
  );

  return (
    <ThreadLayout composer={<CardTodoComposer key={cardId} cardId={cardId} />}>
      <SectionedList
        sections={sections}
        getItemKey={getTodoKey}
        renderItem={renderTodo}
        emptyState={placeholder}
      />
    </ThreadLayout>
  );
}
