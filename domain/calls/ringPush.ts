import { z } from 'zod';

const digitsSchema = z.string().regex(/^[1-9]\d{0,14}$/);

/**
 * The push that rings a phone: the top level of an APNs VoIP payload, or the `data` of an FCM
 * message. FCM carries only strings, so an absent value is the empty string.
 * `VoipPushSubscriber.swift` reads `ring_attempt_id`, `ring_timeout_s`, `caller_name`,
 * `caller_number` and `line_label` before JavaScript starts.
 */
export const ringPushSchema = z.object({
  /** `test_ring` is "Ring this phone": it has no call document, token or audio. */
  type: z.enum(['ring', 'test_ring']),
  /** The native call's UUID. A transfer has a new one for the same `call_id`. */
  ring_attempt_id: z.guid().lowercase(),
  call_id: z.string(),
  /** The member whose device is rung. */
  user_id: z.string().min(1),
  line_id: z.string(),
  line_label: z.string(),
  /** E.164. The phone answers with an INVITE to this number. */
  line_number: z.string(),
  customer_id: z.string(),
  /** Empty when the number is withheld. */
  caller_number: z.string(),
  /** Shown as it is: the customer's name, else the formatted number, else "No caller ID". */
  caller_name: z.string().min(1),
  /** The name of the teammate who transferred the call. */
  transferred_by: z.string(),
  /** Single-use, and useless without the SIP account, which is never pushed. */
  call_token: z.string(),
  /** How long to ring, counted from receipt. */
  ring_timeout_s: digitsSchema.max(3),
  /** When the server stops ringing, in UTC milliseconds. */
  expires_at: digitsSchema,
});

export type RingPush = z.infer<typeof ringPushSchema>;
