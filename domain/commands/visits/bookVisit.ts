import { z } from 'zod';
import { findOpenCard } from '@/domain/board/findOpenCard';
import { defineCommand } from '@/domain/commands/defineCommand';
import { resolveCustomer } from '@/domain/customers/customerLookup';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { requireActiveUser } from '@/domain/permissions';
import { announceVisitTime } from '@/domain/visits/announceVisitTime';
import { customerTextSchema } from '@/domain/visits/customerText';
import { locationSchema } from '@/domain/visits/locations';
import { visitTitleField } from '@/domain/visits/visitForms';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import { saveVisitSite } from '@/domain/visits/visitSite';
import { durationSchema } from '@/domain/visits/visitTime';

export const bookVisit = defineCommand({
  name: 'bookVisit',
  input: z.object({
    visit_id: idSchema.max(64),
    customer_id: idSchema,
    assignee_id: idSchema,
    /** Null links the visit to the customer's open card, if there is one. */
    card_id: allowNull(idSchema),
    title: visitTitleField.default(''),
    location: locationSchema,
    start: instantSchema,
    duration_min: durationSchema,
    customer_text: customerTextSchema,
  }),
  getUserText: ({ title, location }) => `${title}\n${location.address}`.trim(),
  async run(context, input) {
    const { transaction, actor } = context;
    const customer = await resolveCustomer(transaction, input.customer_id);
    const assignee = await requireActiveUser(transaction, input.assignee_id);
    const card = input.card_id
      ? await transaction.get('cards', input.card_id)
      : await findOpenCard(transaction, customer.id);
    const visit = await transaction.create('visits', input.visit_id, {
      ...(await saveVisitSite(transaction, customer, input.location)),
      owner_id: actor.id,
      customer_id: customer.id,
      assignee_id: assignee.id,
      card_id: card?.id ?? null,
      title: input.title,
      start: input.start,
      duration_min: input.duration_min,
    });
    await recordVisitEvent(context, visit, 'visit_booked');
    await announceVisitTime(context, visit, input.customer_text);
  },
});

export type Booking = z.output<typeof bookVisit.input>;
