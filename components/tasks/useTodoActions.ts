import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirmDelete } from '@/components/common/overlays/useConfirmDelete';
import { useCommand } from '@/components/session/useCommand';
import { deleteTodo } from '@/domain/commands/todos/deleteTodo';
import { setTodoDone } from '@/domain/commands/todos/setTodoDone';
import type { Todo } from '@/domain/documents';

interface TodoActions {
  /** Completing offers to undo. */
  setDone(done: boolean): Promise<void>;
  /** Resolves with whether the to-do was deleted. */
  deleteWithConfirmation(): Promise<boolean>;
}

export function useTodoActions({ id, text }: Todo): TodoActions {
  const { t } = useTranslation(['tasks', 'common']);
  const confirmDelete = useConfirmDelete();
  const saveDone = useCommand(setTodoDone);
  const removeTodo = useCommand(deleteTodo);
  return {
    async setDone(done) {
      if (!(await saveDone({ todo_id: id, done })) || !done) return;
      showToast({
        tone: 'success',
        message: t('todo.completed'),
        action: {
          label: t('common:actions.undo'),
          onPress: () => void saveDone({ todo_id: id, done: false }),
        },
      });
    },
    async deleteWithConfirmation() {
      const isConfirmed = await confirmDelete({
        title: t('todo.deleteTitle'),
        message: text,
      });
      if (!isConfirmed || !(await removeTodo({ todo_id: id }))) return false;
      showToast({ message: t('todo.deleted') });
      return true;
    },
  };
}
