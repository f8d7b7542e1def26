import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getTakeOverChanges } from '@/domain/assistant/assistantPolicy';
import { getConversationId } from '@/domain/collections/texting';
import { findPhoneContact } from '@/domain/customers/phoneContacts';
import type { Message, NewFieldsOf } from '@/domain/documents';
import { getAnswerChanges, hasNewerCustomerText, type LastReadMessageId } from './needsReply';
import { saveConversation, summarizeMessage } from './saveConversation';
import { assertCanText } from './sendRestriction';

/** In UTF-16 code units, as carriers count. */
export const MESSAGE_MAX_LENGTH = 1600;

export interface OutboundMessage extends Pick<
  NewFieldsOf<'messages'>,
  'line_id' | 'author' | 'user_id' | 'body' | 'media'
> {
  id: string;
  number: string;
  last_read_message_id?: LastReadMessageId;
  /** For a reply that leaves the answer to a member. */
  isInterim?: boolean;
}

/**
 * Creates a queued text. Every outbound text passes through here, so opt-outs always apply.
 * Throws the code that `findSendRestriction` returns for `number`.
 */
export async function queueOutboundMessage(
  transaction: DocumentTransaction,
  { id, number, last_read_message_id, isInterim = false, ...fields }: OutboundMessage,
): Promise<Message> {
  const conversationId = getConversationId(fields.line_id, number);
  // Prefetched together, which saves the next steps two round trips.
  await Promise.all([
    findPhoneContact(transaction, number),
    transaction.readStored({ collection: 'messages', id }),
    transaction.readStored({ collection: 'conversations', id: conversationId }),
  ]);
  await assertCanText(transaction, number);
  const message = await transaction.create('messages', id, {
    ...fields,
    conversation_id: conversationId,
    client_id: id,
    direction: 'out',
    status: 'queued',
  });
  const conversation = await transaction.get('conversations', conversationId);
  const isAnswer =
    message.author !== 'system' &&
    !isInterim &&
    !hasNewerCustomerText(conversation, last_read_message_id);
  await saveConversation(transaction, message, number, {
    last_message: summarizeMessage(message),
    ...(isAnswer && getAnswerChanges(conversation, id)),
    ...(message.author === 'user' && getTakeOverChanges(transaction.nowMs)),
  });
  return message;
}
