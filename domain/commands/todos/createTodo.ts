import { defineCommand } from '@/domain/commands/defineCommand';
import { resolveCustomer } from '@/domain/customers/customerLookup';
import { allowNull, idSchema } from '@/domain/fields';
import { requireActiveUser } from '@/domain/permissions';
import { todoFormSchema } from '@/domain/todos/todoInput';

/** The to-do's id is the command's `client_id`. Its customer defaults to the card's. */
export const createTodo = defineCommand({
  name: 'createTodo',
  input: todoFormSchema
    .partial({ due: true, customer_id: true })
    .extend({ card_id: allowNull(idSchema) }),
  getUserText: (input) => input.text,
  async run({ transaction, actor, clientId }, input) {
    await requireActiveUser(transaction, input.assignee_id);
    const card = input.card_id ? await transaction.require('cards', input.card_id) : null;
    const customerId = input.customer_id ?? card?.customer_id;
    const customer = customerId ? await resolveCustomer(transaction, customerId) : null;
    await transaction.create('todos', clientId, {
      ...input,
      owner_id: actor.id,
      customer_id: customer?.id ?? null,
    });
  },
});
