import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { idSchema } from '@/domain/fields';
import { SECOND_MS } from '@/domain/time';
import { createFailure } from '@/functions/src/carrier/deliveryStatus';
import { postCarrierMessage } from '@/functions/src/carrier/messagesApi';
import { getDocument } from '@/functions/src/core/documentReads';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { prepareOutboundMedia } from '@/functions/src/mms/outboundMedia';
import { reconcileAttempt } from './reconcileSends';
import { claimMessage, recordAttemptResult, type SendAttempt } from './sendAttempts';
import { TEXT_STATUS_PATH } from './webhookPaths';

/** Lower than an effect's own limit, because a queued text holds back its conversation. */
const MAX_EFFECT_ATTEMPT_COUNT = 3;
const MAX_CARRIER_RETRY_COUNT = 6;
const FIRST_RETRY_DELAY_MS = SECOND_MS;

export const sendText = defineEffect({
  name: 'sendText',
  payload: z.object({ message_id: idSchema, retry_count: z.int().default(0) }),
  async run({ server, orgId, attemptCount }, payload): Promise<void> {
    try {
      await postMessage(server, payload.message_id, payload.retry_count);
    } catch (error) {
      if (attemptCount < MAX_EFFECT_ATTEMPT_COUNT) throw error;
      logger.error(`Message ${payload.message_id} failed after ${attemptCount} attempts`, error);
      await failQueuedMessage(server, orgId, payload.message_id);
    }
  },
});

async function postMessage(server: Server, messageId: string, retryCount: number): Promise<void> {
  const message = await getDocument(server, 'messages', messageId);
  if (message?.status !== 'queued') return;
  const { mediaUrls, body } = await prepareOutboundMedia(server, message);
  const attempt = await runSystemTransaction(server, message.org_id, (transaction) =>
    claimMessage(transaction, messageId, body),
  );
  if (!attempt) return;

  // A callback can precede the response, so its URL identifies the attempt.
  const callbackQuery = new URLSearchParams({ attempt_id: attempt.id });
  const outcome = await postCarrierMessage(server.settings.carrier, {
    ...attempt,
    mediaUrls,
    statusCallbackUrl: `${server.settings.publicUrl}${TEXT_STATUS_PATH}?${callbackQuery}`,
  });
  if (outcome.kind === 'answered') {
    await recordAttemptResult(server, attempt, outcome.result, outcome.sid);
  } else if (outcome.kind === 'ambiguous') {
    await reconcileAttempt(server, attempt);
  } else if (retryCount < MAX_CARRIER_RETRY_COUNT) {
    await scheduleRetry(server, attempt, retryCount);
  } else {
    await recordAttemptResult(server, attempt, createFailure('text_carrier_unavailable'), null);
  }
}

function scheduleRetry(server: Server, attempt: SendAttempt, retryCount: number): Promise<void> {
  return runSystemTransaction(server, attempt.org_id, async (transaction) => {
    const message = await transaction.get('messages', attempt.message_id);
    if (message?.status !== 'sending') return;
    await transaction.update('messages', message.id, { status: 'queued' });
    const payload = { message_id: message.id, retry_count: retryCount + 1 };
    transaction.recordEffect(sendText, payload, FIRST_RETRY_DELAY_MS * 2 ** retryCount);
  });
}

function failQueuedMessage(server: Server, orgId: string, messageId: string): Promise<void> {
  return runSystemTransaction(server, orgId, async (transaction) => {
    const message = await transaction.get('messages', messageId);
    if (message?.status !== 'queued') return;
    const errorCode = message.media.length > 0 ? 'text_media_failed' : 'server_error';
    await transaction.update('messages', messageId, createFailure(errorCode));
  });
}
