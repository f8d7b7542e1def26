import type { z } from 'zod';
import type { Conversation, FieldsOf } from '@/domain/documents';
import { idSchema } from '@/domain/fields';

export const ANSWERED_FIELDS = {
  needs_reply: false,
  needs_follow_up: false,
  handover_reason: null,
};

/**
 * The customer's latest text that the phone had when the user acted; null if it had none.
 * A command without it counts as up to date.
 */
export const lastReadMessageIdSchema = idSchema.nullable().optional();

export type LastReadMessageId = z.output<typeof lastReadMessageIdSchema>;

export function hasNewerCustomerText(
  conversation: Conversation | null,
  lastReadMessageId: LastReadMessageId,
): boolean {
  if (!conversation || lastReadMessageId === undefined) return false;
  return conversation.last_inbound_message_id !== lastReadMessageId;
}

export function getAnswerChanges(
  conversation: Conversation | null,
  messageId: string,
): Partial<FieldsOf<'conversations'>> {
  const answerIds = conversation?.answer_message_ids ?? [];
  const wasReplyNeeded = conversation?.needs_reply || answerIds.length > 0;
  return {
    ...ANSWERED_FIELDS,
    answer_message_ids: wasReplyNeeded ? [...answerIds, messageId] : [],
  };
}
