import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { findOrCreateCustomer } from '@/domain/customers/customerLookup';
import type { Conversation, FieldsOf, Message } from '@/domain/documents';

export type MessageSummary = Conversation['last_message'];

type ConversationChanges = Partial<FieldsOf<'conversations'>> & { last_message: MessageSummary };

export function summarizeMessage({ id, author, user_id, body, media }: Message): MessageSummary {
  return { id, author, user_id, body, media_types: media.map(({ type }) => type) };
}

/** Applies `changes` to the conversation of the new `message`, creating it and its customer if needed. */
export async function saveConversation(
  transaction: DocumentTransaction,
  message: Message,
  number: string,
  changes: ConversationChanges,
): Promise<Conversation> {
  const fields = { ...changes, last_message_at: message.created_at };
  if (await transaction.get('conversations', message.conversation_id)) {
    return transaction.update('conversations', message.conversation_id, fields);
  }
  const customer = await findOrCreateCustomer(transaction, `${message.id}_customer`, {
    name: '',
    phone: number,
  });
  return transaction.create('conversations', message.conversation_id, {
    ...fields,
    line_id: message.line_id,
    customer_id: customer.id,
    number,
  });
}
