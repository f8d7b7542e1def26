import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { savePhoneContact } from '@/domain/customers/phoneContacts';
import type { ConsentKeyword } from '@/domain/consent';
import type { Conversation } from '@/domain/documents';
import { formatPhoneNumber } from '@/domain/phone';
import { queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import { findSendRestriction } from '@/domain/texting/sendRestriction';
import { getDay } from '@/domain/time';

/** Records an opt-out or opt-in, and answers START and HELP. An opt-out gets no answer. */
export async function applyConsentKeyword(
  transaction: DocumentTransaction,
  { id: conversationId, line_id, number }: Conversation,
  keyword: ConsentKeyword,
): Promise<void> {
  if (keyword !== 'help') {
    await savePhoneContact(transaction, number, { opted_out: keyword === 'opt_out' });
  }
  if (await findSendRestriction(transaction, number)) return;

  const { name, country, timezone } = await transaction.require('organisations', transaction.orgId);
  // One answer per keyword and day, so that another robot cannot start a loop.
  const id = `${conversationId}_${keyword}_${getDay(transaction.nowMs, timezone)}`;
  if (await transaction.get('messages', id)) return;

  const line = await transaction.require('phone_lines', line_id);
  const answer =
    keyword === 'help'
      ? `For help, reply here or call ${formatPhoneNumber(line.number, country)}.`
      : 'You will get our texts again. Reply HELP for help.';
  const body = `${name}: ${answer} Reply STOP to opt out.`;
  await queueOutboundMessage(transaction, { id, line_id, number, author: 'system', body });
}
