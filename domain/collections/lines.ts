import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

/** `weekday` is 0 for Sunday; minutes count from 00:00 in the organisation's timezone. */
export const openingPeriodSchema = z.object({
  weekday: z.int().min(0).max(6),
  open_minute: z.int().min(0).max(1439),
  close_minute: z.int().min(1).max(1440),
});

export type OpeningPeriod = z.output<typeof openingPeriodSchema>;

export const phoneLines = defineCollection({
  scope: 'organisation',
  fields: z.object({
    number: z.string(),
    label: z.string(),
    ai_enabled: z.boolean().default(false),
    /** The admin who last permitted sending customers' texts to the assistant's endpoint. */
    ai_consent: allowNull(z.object({ user_id: idSchema, at: instantSchema })),
    business_description: z.string().default(''),
    /** Null means always open. */
    business_hours: allowNull(z.array(openingPeriodSchema)),
    on_call_user_ids: z.array(idSchema).default([]),
    fallback_number: allowNull(z.string()),
    /** Null selects the default greeting. */
    voicemail_greeting: allowNull(z.string()),
    /** Null turns the missed-call text off. */
    missed_call_text: allowNull(z.string()),
  }),
});

export const lineAssignments = defineCollection({
  scope: 'organisation',
  fields: z.object({ line_id: idSchema, user_id: idSchema }),
  indexes: [['user_id']],
});

/** firestore.rules builds the same id. */
export function getLineAssignmentId(lineId: string, userId: string): string {
  return `${lineId}_${userId}`;
}
