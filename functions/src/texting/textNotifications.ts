import type { Conversation, UserNotification } from '@/domain/documents';
import { formatPhoneNumber } from '@/domain/phone';
import { summarizeMessage, type MessageSummary } from '@/domain/texting/saveConversation';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { listLineMemberIds, notifyUsers } from '@/functions/src/notifications/notifyUsers';

interface ConversationNotification extends Pick<UserNotification, 'kind' | 'body'> {
  formatTitle(customerName: string): string;
  /** The only recipient, provided that they still have the line. By default, the whole line. */
  userId?: string | null;
}

export async function notifyAboutConversation(
  transaction: ServerTransaction,
  { id, line_id, customer_id, number }: Conversation,
  { kind, body, formatTitle, userId }: ConversationNotification,
): Promise<void> {
  const { country } = await transaction.require('organisations', transaction.orgId);
  const [customer, memberIds] = await Promise.all([
    transaction.get('customers', customer_id),
    listLineMemberIds(transaction, line_id),
  ]);
  const recipientIds = userId && memberIds.includes(userId) ? [userId] : memberIds;
  await notifyUsers(transaction, recipientIds, {
    kind,
    target_type: 'conversation',
    target_id: id,
    line_id,
    title: formatTitle(customer?.name || formatPhoneNumber(number, country)),
    body,
    key: `${kind}_${id}`,
  });
}

export function notifyInboundText(
  transaction: ServerTransaction,
  conversation: Conversation,
): Promise<void> {
  return notifyAboutConversation(transaction, conversation, {
    kind: 'text',
    formatTitle: (customerName) => customerName,
    body: describeMessage(conversation.last_message),
  });
}

export const notifyFailedDelivery = defineWriteHook(
  'messages',
  async ({ transaction }, { before, after }) => {
    if (after?.status !== 'failed' || before?.status === 'failed') return;
    const conversation = await transaction.get('conversations', after.conversation_id);
    if (!conversation) return;
    await notifyAboutConversation(transaction, conversation, {
      kind: 'text_failed',
      formatTitle: (customerName) => `A text to ${customerName} wasn’t delivered`,
      body: describeMessage(summarizeMessage(after)),
      userId: after.user_id,
    });
  },
);

export function describeMessage({ body, media_types: types }: MessageSummary): string {
  if (body || types.length === 0) return body || 'Empty text';
  const noun = types.every((type) => type === 'image') ? 'photo' : 'attachment';
  return types.length === 1 ? `Sent 1 ${noun}` : `Sent ${types.length} ${noun}s`;
}
