import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { resolveCustomer } from '@/domain/customers/customerLookup';
import { daySchema, idSchema } from '@/domain/fields';
import { assertOwner, requireActiveUser } from '@/domain/permissions';
import { todoTextSchema } from '@/domain/todos/todoInput';

export const updateTodo = defineCommand({
  name: 'updateTodo',
  input: z.object({
    todo_id: idSchema,
    text: todoTextSchema.optional(),
    assignee_id: idSchema.optional(),
    due: daySchema.nullable().optional(),
    customer_id: idSchema.nullable().optional(),
  }),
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
