import { encodeNumberForId } from '@/domain/collections/customers';
import { getConversationId } from '@/domain/collections/texting';
import { parseConsentKeyword, type ConsentKeyword } from '@/domain/consent';
import { findPhoneContact } from '@/domain/customers/phoneContacts';
import type { PhoneContact, PhoneLine } from '@/domain/documents';
import { normalizePhoneNumber } from '@/domain/phone';
import { saveConversation, summarizeMessage } from '@/domain/texting/saveConversation';
import { isTextableNumber } from '@/domain/texting/sendRestriction';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { recordInboundMedia } from '@/functions/src/mms/inboundMedia';
import { applyConsentKeyword } from './consentKeywords';
import { notifyInboundText } from './textNotifications';

export interface InboundText {
  sid: string;
  /** An E.164 number, a short code or an alphanumeric sender. */
  from: string;
  body: string;
  media: { url: string; contentType: string }[];
}

/** Stores a customer's text once per `sid`. One from a blocked number alerts nobody. */
export async function receiveText(
  transaction: ServerTransaction,
  line: PhoneLine,
  { sid, from, body, media }: InboundText,
): Promise<void> {
  const id = `in_${encodeNumberForId(sid)}`;
  const [storedMessage, { country }] = await Promise.all([
    transaction.readStored({ collection: 'messages', id }),
    transaction.require('organisations', transaction.orgId),
    // Prefetched, which saves round trips. `from` is nearly always normalized already.
    transaction.get('phone_lines', line.id),
    transaction.get('conversations', getConversationId(line.id, from)),
    findPhoneContact(transaction, from),
  ]);
  if (storedMessage) return;

  const number = normalizePhoneNumber(from, country) ?? from;
  const conversationId = getConversationId(line.id, number);
  const contact = await findPhoneContact(transaction, number);
  const previous = await transaction.get('conversations', conversationId);
  const keyword = getEffectiveKeyword(body, contact);

  const message = await transaction.create('messages', id, {
    conversation_id: conversationId,
    line_id: line.id,
    client_id: id,
    direction: 'in',
    author: 'customer',
    body,
    media: recordInboundMedia(transaction, id, media),
    status: 'delivered',
  });
  const isBlocked = contact?.blocked ?? false;
  const isConsentChange = keyword === 'opt_out' || keyword === 'opt_in';
  // A handover or a promised follow-up stays open until a member resolves it.
  const needsReply = !isConsentChange || !!previous?.handover_reason || !!previous?.needs_follow_up;
  const conversation = await saveConversation(transaction, message, number, {
    last_message: summarizeMessage(message),
    last_inbound_message_id: id,
    answer_message_ids: [],
    unread_count: isBlocked ? 0 : (previous?.unread_count ?? 0) + 1,
    needs_reply: isTextableNumber(number) && needsReply && !isBlocked,
  });
  if (!isBlocked) await notifyInboundText(transaction, conversation);
  if (keyword) await applyConsentKeyword(transaction, conversation, keyword);
}

/** "Yes" and "Start" are ordinary texts from a customer who has not opted out. */
function getEffectiveKeyword(body: string, contact: PhoneContact | null): ConsentKeyword | null {
  const keyword = parseConsentKeyword(body);
  return keyword === 'opt_in' && !contact?.opted_out ? null : keyword;
}
