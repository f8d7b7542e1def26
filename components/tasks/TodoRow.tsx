import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { TextSpan } from '@/components/common/TextSpan';
import { Checkbox } from '@/components/common/controls/Checkbox';
import { ListRow } from '@/components/common/lists/ListRow';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useOptimisticResult } from '@/components/session/useOptimisticResult';
import { joinDetails } from '@/i18n/joinDetails';
import type { TodoItem } from '@/services/todos/todos.queries';
import { TaskSubtitle } from './TaskSubtitle';
import { useTodoActions } from './useTodoActions';

interface TodoRowProps {
  todo: TodoItem;
  /** False under a heading that already names the day. */
  isDueDateShown?: boolean;
  /** On its card, the row names the assignee instead of the customer. */
  isOnCard?: boolean;
}

export const TodoRow = memo(function TodoRow({
  todo: storedTodo,
  isDueDateShown = true,
  isOnCard = false,
}: TodoRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { user } = useWorkspace();
  const { formatCustomerName, formatDayLabel } = useFormatters();
  const { getFullName, getShortName } = useMemberNames();
  const [todo, showChange] = useOptimisticResult(storedTodo);
  const { setDone, deleteWithConfirmation } = useTodoActions(todo);

  function changeDone(done: boolean): void {
    // The list may recycle this row for another to-do.
    showChange(
      (current) => (current.id === todo.id ? { ...current, done } : current),
      setDone(done),
    );
  }

  const isOwner = todo.owner_id === user.id;
  const isAssigneeShown = isOnCard || todo.assignee_id !== user.id;
  const due = isDueDateShown && !todo.done ? todo.due : null;
  const details = joinDetails(
    todo.done_at !== null && formatDayLabel(todo.done_at),
    isAssigneeShown && getShortName(todo.done_by_id ?? todo.assignee_id),
    !isOnCard && (todo.customer ? formatCustomerName(todo.customer) : todo.cardTitle),
    !isOnCard && !isOwner && t('todo.from', { name: getShortName(todo.owner_id) }),
  );
  return (
    <ListRow
      testID="todo"
      title={
        todo.done ? (
          <TextSpan color="textSecondary" className="line-through">
            {todo.text}
          </TextSpan>
        ) : (
          todo.text
        )
      }
      subtitle={(due ?? details) && <TaskSubtitle due={due} details={details} />}
      leadingControl={<Checkbox label={todo.text} isChecked={todo.done} onChange={changeDone} />}
      trailing={isAssigneeShown && <Avatar name={getFullName(todo.assignee_id)} size={34} />}
      hasChevron={!isAssigneeShown}
      onPress={() => navigation.navigate('Todo', { todoId: todo.id })}
      onLongPress={isOwner ? () => void deleteWithConfirmation() : undefined}
    />
  );
});
