import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useToday } from '@/components/session/useNow';
import { createTodo } from '@/domain/commands/todos/createTodo';
import type { TodoFormValues } from '@/domain/todos/todoInput';
import { TodoForm } from './TodoForm';

export function NewTodoScreen({ route }: ScreenProps<'NewTodo'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { user } = useWorkspace();
  const today = useToday();
  const { getShortName } = useMemberNames();
  const saveTodo = useCommand(createTodo);

  async function addTodo(values: TodoFormValues): Promise<boolean> {
    if (!(await saveTodo(values))) return false;
    const name = getShortName(values.assignee_id);
    const message = values.assignee_id === user.id ? t('form.added') : t('form.given', { name });
    showToast({ tone: 'success', message });
    return true;
  }

  return (
    <TodoForm
      title={t('form.newTitle')}
      submitLabel={t('form.add')}
      defaultValues={{
        text: '',
        assignee_id: user.id,
        due: today,
        customer_id: route.params?.customerId ?? null,
      }}
      onSubmit={addTodo}
    />
  );
}
