import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

export const outcomeSchema = z.enum(['won', 'follow_up', 'no_show', 'lost']);

export type Outcome = z.output<typeof outcomeSchema>;

export const visitStatusSchema = z.enum(['scheduled', 'completed', 'cancelled']);

export const visits = defineCollection({
  scope: 'organisation',
  fields: z.object({
    owner_id: idSchema,
    customer_id: idSchema,
    assignee_id: idSchema,
    card_id: allowNull(idSchema),
    /** What the job is. */
    title: z.string().default(''),
    address: z.string(),
    lat: allowNull(z.number()),
    lng: allowNull(z.number()),
    start: instantSchema,
    duration_min: z.int(),
    status: visitStatusSchema.default('scheduled'),
    outcome: allowNull(outcomeSchema),
    outcome_note: allowNull(z.string()),
    cancel_reason: allowNull(z.string()),
    /** True once the reminder for the current `start` is sent, unsendable or unnecessary. */
    reminder_handled: z.boolean().default(false),
    review_requested_at: allowNull(instantSchema),
  }),
  indexes: [['start'], ['assignee_id', 'status', 'start'], ['customer_id', 'start'], ['card_id']],
  searchOrderField: 'start',
  getSearchValues: (visit) => [visit.title, visit.address, visit.outcome_note, visit.cancel_reason],
});
