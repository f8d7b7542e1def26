import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { encodeNumberForId } from './customers';
import { defineCollection } from './defineCollection';
import { mediaSchema } from './media';

/** `system` marks automatic texts: reminders, missed-call texts and keyword confirmations. */
const authorSchema = z.enum(['user', 'ai', 'customer', 'system']);

const handoverReasonSchema = z.enum(['person_requested', 'emergency', 'no_answer', 'reply_limit']);

export type HandoverReason = z.output<typeof handoverReasonSchema>;

export const conversations = defineCollection({
  scope: 'line',
  fields: z.object({
    line_id: idSchema,
    customer_id: idSchema,
    /** The customer's number. */
    number: z.string(),
    ai_active: z.boolean().default(false),
    /** When a member last wrote or took over, or the assistant handed over. */
    ai_paused_at: allowNull(instantSchema),
    /** Set from a handover until a member replies or hands the conversation back. */
    handover_reason: allowNull(handoverReasonSchema),
    unread_count: z.int().default(0),
    /** The customer's latest text has no answer from a member or the assistant. */
    needs_reply: z.boolean().default(false),
    /** The assistant said that the team will follow up, so its replies leave `needs_reply` set. */
    needs_follow_up: z.boolean().default(false),
    last_inbound_message_id: allowNull(idSchema),
    /** The texts that answer the customer's latest one. If all of them fail, it needs a reply again. */
    answer_message_ids: z.array(idSchema).default([]),
    last_message_at: instantSchema,
    last_message: z.object({
      id: idSchema,
      author: authorSchema,
      user_id: allowNull(idSchema),
      body: z.string(),
      media_types: z.array(mediaSchema.shape.type).default([]),
    }),
  }),
  indexes: [
    // With `number`, the Inbox leaves out blocked numbers without parsing a row.
    ['last_message_at', 'number'],
    ['line_id', 'last_message_at'],
    ['needs_reply', 'last_message_at'],
    ['unread_count'],
    ['customer_id'],
    ['number'],
  ],
});

export const messages = defineCollection({
  scope: 'line',
  isWindowed: true,
  fields: z.object({
    conversation_id: idSchema,
    line_id: idSchema,
    client_id: idSchema,
    direction: z.enum(['in', 'out']),
    author: authorSchema,
    user_id: allowNull(idSchema),
    body: z.string(),
    media: z.array(mediaSchema).default([]),
    status: z.enum(['queued', 'sending', 'sent', 'delivered', 'failed']),
    /** The cause of status `failed`. */
    error_code: allowNull(z.string()),
    /** A member has decided not to send the failed text again. */
    is_dismissed: z.boolean().default(false),
    /** How many times the server has posted the text to the carrier. */
    attempt_count: z.int().default(0),
  }),
  indexes: [['conversation_id', 'created_at']],
  searchOrderField: 'created_at',
  getSearchValues: (message) => [message.body],
});

export function getConversationId(lineId: string, number: string): string {
  return `${lineId}_${encodeNumberForId(number)}`;
}
