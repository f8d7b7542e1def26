import { savePhoneContact } from '@/domain/customers/phoneContacts';
import type { Message } from '@/domain/documents';
import { findSendRestriction } from '@/domain/texting/sendRestriction';
import { DAY_MS } from '@/domain/time';
import { createFailure, type DeliveryResult } from '@/functions/src/carrier/deliveryStatus';
import type { CarrierText } from '@/functions/src/carrier/messagesApi';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { getPrivateDocument } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';

export const SEND_ATTEMPTS_COLLECTION = 'send_attempts';
export const UNCONFIRMED_ERROR_CODE = 'text_unconfirmed';
const ATTEMPT_LIFETIME_MS = 30 * DAY_MS;

const STATUS_RANKS = { sending: 0, sent: 1, delivered: 2, failed: 2 };

/** One request to the carrier. A private document. */
export interface SendAttempt extends CarrierText {
  id: string;
  org_id: string;
  message_id: string;
  claimed_at: number;
  /** The carrier's id of the text, once it is known. */
  sid: string | null;
}

export function getLatestAttemptId(message: Message): string {
  return `${message.id}_${message.attempt_count}`;
}

export function getSendAttempt(server: Server, id: string): Promise<SendAttempt | null> {
  return getPrivateDocument(server, SEND_ATTEMPTS_COLLECTION, id);
}

/** Moves a queued text to `sending`. Returns null if it is already claimed or must not be sent. */
export async function claimMessage(
  transaction: ServerTransaction,
  messageId: string,
  body: string,
): Promise<SendAttempt | null> {
  const message = await transaction.get('messages', messageId);
  if (message?.status !== 'queued') return null;
  const [conversation, line] = await Promise.all([
    transaction.require('conversations', message.conversation_id),
    transaction.require('phone_lines', message.line_id),
  ]);
  const restriction = await findSendRestriction(transaction, conversation.number);
  if (restriction) {
    await transaction.update('messages', messageId, createFailure(restriction));
    return null;
  }
  const claimedMessage = await transaction.update('messages', messageId, {
    status: 'sending',
    attempt_count: message.attempt_count + 1,
  });
  const attempt: SendAttempt = {
    id: getLatestAttemptId(claimedMessage),
    org_id: transaction.orgId,
    message_id: messageId,
    claimed_at: transaction.nowMs,
    sid: null,
    from: line.number,
    to: conversation.number,
    body,
  };
  saveSendAttempt(transaction, attempt);
  return attempt;
}

/** Applies `result` if it advances the status and `attempt` is still the text's latest. */
export function recordAttemptResult(
  server: Server,
  attempt: SendAttempt,
  result: DeliveryResult,
  sid: string | null,
): Promise<void> {
  return runSystemTransaction(server, attempt.org_id, async (transaction) => {
    if (sid && !attempt.sid) saveSendAttempt(transaction, { ...attempt, sid });
    const message = await transaction.get('messages', attempt.message_id);
    if (!message || getLatestAttemptId(message) !== attempt.id) return;
    if (!isStatusAdvance(message, result)) return;
    await transaction.update('messages', message.id, result);
    if (result.error_code === 'opted_out') {
      await savePhoneContact(transaction, attempt.to, { opted_out: true });
    }
  });
}

function saveSendAttempt(transaction: ServerTransaction, attempt: SendAttempt): void {
  const expires_at = new Date(attempt.claimed_at + ATTEMPT_LIFETIME_MS);
  transaction.setPrivate(SEND_ATTEMPTS_COLLECTION, attempt.id, { ...attempt, expires_at });
}

function isStatusAdvance(message: Message, result: DeliveryResult): boolean {
  // A queued text waits for its next attempt, so the result belongs to an earlier one.
  if (message.status === 'queued') return false;
  if (message.error_code === UNCONFIRMED_ERROR_CODE) {
    return result.error_code !== UNCONFIRMED_ERROR_CODE;
  }
  if (result.error_code === UNCONFIRMED_ERROR_CODE) return message.status === 'sending';
  return STATUS_RANKS[result.status] > STATUS_RANKS[message.status];
}
