import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getPhoneContactId } from '@/domain/collections/customers';
import { getConversationId } from '@/domain/collections/texting';
import { findOrCreateCustomer } from '@/domain/customers/customerLookup';
import type { Message, NewFieldsOf } from '@/domain/documents';
import { DomainError } from '@/domain/errors';

/** In UTF-16 code units, as carriers count. */
export const MESSAGE_MAX_LENGTH = 1600;

export interface OutboundMessage extends Pick<
  NewFieldsOf<'messages'>,
  'line_id' | 'author' | 'user_id' | 'body' | 'media'
> {
  id: string;
  number: string;
}

/** Creates a queued text. Every outbound text passes through here, so opt-outs always apply. */
export async function queueOutboundMessage(
  transaction: DocumentTransaction,
  { id, number, ...fields }: OutboundMessage,
): Promise<Message> {
  const contact = await transaction.get(
    'phone_contacts',
    getPhoneContactId(transaction.orgId, number),
  );
  if (contact?.opted_out)
    throw new DomainError('opted_out', `The recipient of message ${id} has opted out`);

  const conversationId = getConversationId(fields.line_id, number);
  const message = await transaction.create('messages', id, {
    ...fields,
    conversation_id: conversationId,
    client_id: id,
    direction: 'out',
    status: 'queued',
  });
  const summary = {
    ai_active: message.author === 'user' ? false : undefined,
    last_message_at: message.created_at,
    last_message: {
      id,
      author: message.author,
      user_id: message.user_id,
      body: message.body,
      media_types: message.media.map((media) => media.type),
    },
  };
  if (await transaction.get('conversations', conversationId)) {
    await transaction.update('conversations', conversationId, summary);
  } else {
    const customer = await findOrCreateCustomer(transaction, `${id}_customer`, {
      name: '',
      phone: number,
    });
    await transaction.create('conversations', conversationId, {
      ...summary,
      line_id: fields.line_id,
      customer_id: customer.id,
      number,
    });
  }
  return message;
}
