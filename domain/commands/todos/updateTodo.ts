import { defineCommand } from '@/domain/commands/defineCommand';
import { resolveCustomer } from '@/domain/customers/customerLookup';
import { idSchema } from '@/domain/fields';
import { assertOwner, requireActiveUser } from '@/domain/permissions';
import { todoFormSchema } from '@/domain/todos/todoInput';

export const updateTodo = defineCommand({
  name: 'updateTodo',
  input: todoFormSchema.partial().extend({ todo_id: idSchema }),
  getUserText: (input) => input.text ?? '',
  async run({ transaction, actor }, { todo_id, customer_id, ...changes }) {
    assertOwner(await transaction.require('todos', todo_id), actor);
    if (changes.assignee_id) await requireActiveUser(transaction, changes.assignee_id);
    await transaction.update('todos', todo_id, {
      ...changes,
      customer_id: customer_id && (await resolveCustomer(transaction, customer_id)).id,
    });
  },
});
