import { z } from 'zod';
import { cardDescriptionSchema, cardValueSchema, leadSourceSchema } from '@/domain/board/cardInput';
import { deriveCardTitle } from '@/domain/board/deriveCardTitle';
import { insertCard } from '@/domain/board/insertCard';
import { findFirstStage } from '@/domain/board/stages';
import { defineCommand, type CommandContext } from '@/domain/commands/defineCommand';
import { EMPTY_DETAILS } from '@/domain/customers/customerDetails';
import {
  findCustomerByNumber,
  findOrCreateCustomer,
  resolveCustomer,
} from '@/domain/customers/customerLookup';
import { addCustomerDetails } from '@/domain/customers/customerWrites';
import type { Customer } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { allowNull, emailSchema, idSchema, nameSchema, phoneNumberSchema } from '@/domain/fields';
import { formatMoneyInput } from '@/domain/money';

const leadInputSchema = z.object({
  board_id: idSchema,
  name: nameSchema,
  phone: allowNull(phoneNumberSchema),
  email: allowNull(emailSchema),
  /** The customer to link unless `phone` belongs to another. */
  customer_id: allowNull(idSchema),
  source: allowNull(leadSourceSchema),
  description: cardDescriptionSchema.default(''),
  value_cents: allowNull(cardValueSchema),
});

/** The card's id is the command's `client_id`. */
export const createLead = defineCommand({
  name: 'createLead',
  input: leadInputSchema,
  getUserText: ({ name, phone, email, description, value_cents }) =>
    [name, phone, email, description, value_cents && formatMoneyInput(value_cents)]
      .filter(Boolean)
      .join('\n'),
  async run(context, input) {
    const { transaction, actor, clientId } = context;
    const stage = await findFirstStage(transaction, input.board_id);
    if (!stage) {
      throw new DomainError('board_unavailable', `Board ${input.board_id} has no open stage`);
    }
    const customer = await saveLeadCustomer(context, input);
    await insertCard(transaction, {
      id: clientId,
      stage,
      actorId: actor.id,
      owner_id: actor.id,
      customer_id: customer.id,
      title: deriveCardTitle(input.description) || input.name,
      description: input.description,
      value_cents: input.value_cents,
      source: input.source,
    });
  },
});

async function saveLeadCustomer(
  { transaction, clientId }: CommandContext,
  { customer_id, name, phone, email }: z.output<typeof leadInputSchema>,
): Promise<Customer> {
  if (!customer_id || (phone && (await findCustomerByNumber(transaction, phone)))) {
    return findOrCreateCustomer(transaction, `${clientId}_customer`, { name, phone, email });
  }
  const customer = await resolveCustomer(transaction, customer_id);
  const phones = phone ? [phone] : [];
  return addCustomerDetails(transaction, customer, { ...EMPTY_DETAILS, name, email, phones });
}
