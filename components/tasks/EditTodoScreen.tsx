import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation/routes';
import { useCommand } from '@/components/session/useCommand';
import { updateTodo } from '@/domain/commands/todos/updateTodo';
import type { TodoFormValues } from '@/domain/todos/todoInput';
import { TodoForm } from './TodoForm';

export function EditTodoScreen({ route }: ScreenProps<'EditTodo'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { todoId, initialValues } = route.params;
  const saveTodo = useCommand(updateTodo);

  async function saveChanges(values: TodoFormValues): Promise<boolean> {
    const changedEntries = Object.entries(values).filter(
      ([field, value]) => value !== initialValues[field as keyof TodoFormValues],
    );
    if (changedEntries.length === 0) return true;
    return (await saveTodo({ ...Object.fromEntries(changedEntries), todo_id: todoId })) !== null;
  }

  return (
    <TodoForm
      title={t('form.editTitle')}
      submitLabel={t('form.save')}
      defaultValues={initialValues}
      onSubmit={saveChanges}
    />
  );
}
