import { z } from 'zod';
import {
  cardDescriptionSchema,
  cardTitleSchema,
  cardValueSchema,
  leadSourceSchema,
} from '@/domain/board/cardInput';
import { recordHistoryEvent } from '@/domain/board/recordHistoryEvent';
import { defineCommand } from '@/domain/commands/defineCommand';
import { resolveCustomer } from '@/domain/customers/customerLookup';
import { idSchema } from '@/domain/fields';
import { formatMoneyInput } from '@/domain/money';
import { assertOwner, requireActiveUser } from '@/domain/permissions';

const changesSchema = z
  .object({
    title: cardTitleSchema,
    description: cardDescriptionSchema,
    value_cents: cardValueSchema.nullable(),
    source: leadSourceSchema.nullable(),
    customer_id: idSchema.nullable(),
    owner_id: idSchema,
  })
  .partial();

export const EDITABLE_CARD_FIELDS = changesSchema.keyof().options;

/** Changes only the fields in the input, and logs one history event for each. */
export const updateCard = defineCommand({
  name: 'updateCard',
  input: changesSchema.extend({ card_id: idSchema }),
  getUserText: ({ title, description, value_cents }) =>
    [title, description, value_cents && formatMoneyInput(value_cents)].filter(Boolean).join('\n'),
  async run({ transaction, actor, clientId }, { card_id, ...changes }) {
    const card = await transaction.require('cards', card_id);
    assertOwner(card, actor);
    if (changes.owner_id) await requireActiveUser(transaction, changes.owner_id);
    const customer_id =
      changes.customer_id && (await resolveCustomer(transaction, changes.customer_id)).id;
    const updatedCard = await transaction.update('cards', card_id, { ...changes, customer_id });

    for (const field of EDITABLE_CARD_FIELDS) {
      if (updatedCard[field] === card[field]) continue;
      await recordHistoryEvent(transaction, `${clientId}_${field}`, {
        card_id,
        actor_id: actor.id,
        kind: 'card_edited',
        payload: { field, old_value: card[field], new_value: updatedCard[field] },
      });
    }
  },
});
