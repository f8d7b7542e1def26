import type { Conversation, UserNotification } from '@/domain/documents';
import { isAssignedToLine } from '@/domain/permissions';
import { formatPhoneNumber } from '@/domain/phone';
import { summarizeMessage, type MessageSummary } from '@/domain/texting/saveConversation';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { notifyLineMembers, notifyUsers } from '@/functions/src/notifications/notifyUsers';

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
  const customer = await transaction.get('customers', customer_id);
  const notification = {
    kind,
    target_type: 'conversation',
    target_id: id,
    line_id,
    title: formatTitle(customer?.name || formatPhoneNumber(number, country)),
    body,
    key: `${kind}_${id}`,
  } as const;
  if (userId && (await isAssignedToLine(transaction, line_id, userId))) {
    await notifyUsers(transaction, [userId], notification);
  } else {
    await notifyLineMembers(transaction, line_id, notification);
  }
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
