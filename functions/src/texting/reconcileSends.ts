import * as logger from 'firebase-functions/logger';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createFailure, parseCarrierStatus } from '@/functions/src/carrier/deliveryStatus';
import { findCarrierMessages } from '@/functions/src/carrier/messagesApi';
import { queryDocuments } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';
import {
  SEND_ATTEMPTS_COLLECTION,
  UNCONFIRMED_ERROR_CODE,
  getLatestAttemptId,
  getSendAttempt,
  recordAttemptResult,
  type SendAttempt,
} from './sendAttempts';

/** Long enough for the request to time out and for a status callback to arrive. */
const CONFIRMATION_TIMEOUT_MS = MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 30 * SECOND_MS;

/** Looks an ambiguous attempt up at the carrier, and returns whether it was found. */
export async function reconcileAttempt(server: Server, attempt: SendAttempt): Promise<boolean> {
  const candidates = await findCarrierMessages(server.settings.carrier, attempt).catch((error) => {
    logger.warn(`Looking up send attempt ${attempt.id} at the carrier failed`, error);
    return [];
  });
  for (const { sid, status, error_code, date_created } of candidates) {
    const isRecent = Date.parse(date_created) >= attempt.claimed_at - MAX_CLOCK_SKEW_MS;
    if (isRecent && !(await isSidClaimed(server, sid))) {
      await recordAttemptResult(server, attempt, parseCarrierStatus(status, error_code), sid);
      return true;
    }
  }
  return false;
}

/** Settles texts left in `sending` by an ambiguous response or a crash. Only the user repeats one. */
export async function reconcileStalledSends(server: Server): Promise<void> {
  const messages = await queryDocuments(server, 'messages', (query) =>
    query.where('status', '==', 'sending'),
  );
  await Promise.all(
    messages.map(async (message) => {
      const attempt = await getSendAttempt(server, getLatestAttemptId(message));
      if (!attempt || server.getNowMs() - attempt.claimed_at < CONFIRMATION_TIMEOUT_MS) return;
      if (await reconcileAttempt(server, attempt)) return;
      await recordAttemptResult(server, attempt, createFailure(UNCONFIRMED_ERROR_CODE), null);
    }),
  );
}

async function isSidClaimed(server: Server, sid: string): Promise<boolean> {
  const attempts = server.firestore.collection(SEND_ATTEMPTS_COLLECTION);
  return !(await attempts.where('sid', '==', sid).limit(1).get()).empty;
}
