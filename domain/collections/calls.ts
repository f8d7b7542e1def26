import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';
import { mediaSchema } from './media';

const ringAttemptSchema = z.object({
  id: idSchema,
  user_ids: z.array(idSchema),
  declined_user_ids: z.array(idSchema),
  answered_by: allowNull(idSchema),
  /** The carrier's id of the SIP leg that won, which tells a member's two phones apart. */
  answered_leg_id: allowNull(z.string()),
  transferred_by: allowNull(idSchema),
  expires_at: instantSchema,
});

/** The line's members can read a call, so it holds no token. */
export const calls = defineCollection({
  scope: 'line',
  isWindowed: true,
  fields: z.object({
    line_id: idSchema,
    customer_id: allowNull(idSchema),
    /** The customer's number; null when it was withheld. */
    number: allowNull(z.string()),
    direction: z.enum(['in', 'out']),
    /** `missed`: the team did not pick up. `unanswered`: the customer did not. */
    status: z.enum(['ringing', 'answered', 'missed', 'voicemail', 'unanswered', 'failed']),
    started_at: instantSchema,
    answered_at: allowNull(instantSchema),
    duration_s: z.int().default(0),
    /** Who placed or last answered the call; null if the line's fallback number answered. */
    user_id: allowNull(idSchema),
    /** A member answered, but their phone could not reach the carrier. */
    has_failed_answer: z.boolean().default(false),
    /** A text sets this while the call still rings, so it applies only once the call is missed. */
    returned_at: allowNull(instantSchema),
    returned_by: allowNull(idSchema),
    /** The text that returned the call, which is unreturned again if that text fails. */
    returned_message_id: allowNull(idSchema),
    voicemail: allowNull(mediaSchema),
    /** The loudness of equal slices of the voicemail, from 0 to 100. */
    voicemail_waveform: z.array(z.int()).default([]),
    note: z.string().default(''),

    /** Where the customer's leg is now. domain/calls/callFlow.ts holds the transitions. */
    phase: z
      .enum(['queued', 'dialing', 'connected', 'forwarding', 'recording', 'ended'])
      .default('ended'),
    /** When the scheduled job ends a call that is still in `phase`. */
    phase_expires_at: allowNull(instantSchema),
    /** The latest attempt to ring members. It rings only while `phase` is `queued`. */
    ring: allowNull(ringAttemptSchema),
    transfer_to: allowNull(idSchema),
    /** The carrier's id of the leg that it dialled. */
    dialed_leg_id: allowNull(z.string()),
  }),
  indexes: [
    ['started_at'],
    ['customer_id', 'started_at'],
    ['line_id', 'started_at'],
    ['number', 'started_at'],
    ['status', 'returned_at'],
  ],
});
