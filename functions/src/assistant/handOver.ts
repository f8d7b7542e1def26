import type { HandoverReason } from '@/domain/collections/texting';
import type { Conversation } from '@/domain/documents';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import {
  describeMessage,
  notifyAboutConversation,
} from '@/functions/src/texting/textNotifications';

const TITLE_FORMATTERS: Record<HandoverReason, (customerName: string) => string> = {
  person_requested: (customerName) => `${customerName} asked for a person`,
  emergency: (customerName) => `Possible emergency: ${customerName}`,
  no_answer: (customerName) => `The AI assistant couldn’t answer ${customerName}`,
  reply_limit: (customerName) => `The AI assistant reached its limit with ${customerName}`,
};

/** Pauses the assistant in `conversation`, and notifies the line's members. */
export async function handOverConversation(
  transaction: ServerTransaction,
  conversation: Conversation,
  reason: HandoverReason,
): Promise<void> {
  await transaction.update('conversations', conversation.id, {
    ai_active: false,
    ai_paused_at: transaction.nowMs,
    handover_reason: reason,
    needs_reply: true,
  });
  await notifyAboutConversation(transaction, conversation, {
    kind: 'handover',
    formatTitle: TITLE_FORMATTERS[reason],
    body: describeMessage(conversation.last_message),
  });
}
