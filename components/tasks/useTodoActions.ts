import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useCommand } from '@/components/session/useCommand';
import { deleteTodo } from '@/domain/commands/todos/deleteTodo';
import { setTodoDone } from '@/domain/commands/todos/setTodoDone';
import type { Todo } from '@/domain/documents';

interface TodoActions {
  /** Completing offers to undo. */
  setDone(done: boolean): Promise<void>;
  /** Resolves with whether the to-do was deleted. */
  confirmDeletion(): Promise<boolean>;
}

export function useTodoActions({ id, text }: Todo): TodoActions {
  const { t } = useTranslation(['tasks', 'common']);
  const confirm = useConfirm();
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
    async confirmDeletion() {
      const isConfirmed = await confirm({
        title: t('todo.deleteTitle'),
        message: text,
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (!isConfirmed || !(await removeTodo({ todo_id: id }))) return false;
      showToast({ message: t('todo.deleted') });
      return true;
    },
  };
}
