import { Router, type Response } from 'express';
import { z } from 'zod';
import { DomainError, parseInput } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { parseCarrierStatus } from '@/functions/src/carrier/deliveryStatus';
import { requireCarrierSignature } from '@/functions/src/carrier/signature';
import { queryDocuments } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { receiveText } from './receiveText';
import { getSendAttempt, recordAttemptResult } from './sendAttempts';
import { INBOUND_TEXT_PATH, TEXT_STATUS_PATH } from './webhookPaths';

/** An SMS has at most 255 segments of 153 characters. */
const MAX_INBOUND_BODY_LENGTH = 255 * 153;
const MAX_INBOUND_MEDIA_COUNT = 50;

const sidSchema = z.string().min(1).max(64);

const inboundFieldsSchema = z.looseObject({
  MessageSid: sidSchema,
  From: z.string().trim().min(1).max(32),
  To: z.string(),
  Body: z.string().max(MAX_INBOUND_BODY_LENGTH).default(''),
  NumMedia: z.coerce.number().int().min(0).max(MAX_INBOUND_MEDIA_COUNT).default(0),
});

const inboundMediaSchema = z.object({
  url: z.url(),
  contentType: z.string().max(255).default('application/octet-stream'),
});

const statusFieldsSchema = z.object({
  MessageSid: sidSchema,
  MessageStatus: z.string(),
  ErrorCode: z.string().optional(),
});

export function createTextingRouter(server: Server): Router {
  const router = Router();
  const requireSignature = requireCarrierSignature(server.settings);
  router.post(INBOUND_TEXT_PATH, requireSignature, async (request, response) => {
    await handleInboundText(server, parseInput(inboundFieldsSchema, request.body));
    acknowledgeWebhook(response);
  });
  router.post(TEXT_STATUS_PATH, requireSignature, async (request, response) => {
    const fields = parseInput(statusFieldsSchema, request.body);
    const attempt = await getSendAttempt(server, parseInput(idSchema, request.query.attempt_id));
    const result = parseCarrierStatus(fields.MessageStatus, fields.ErrorCode);
    if (attempt) await recordAttemptResult(server, attempt, result, fields.MessageSid);
    acknowledgeWebhook(response);
  });
  return router;
}

async function handleInboundText(
  server: Server,
  fields: z.output<typeof inboundFieldsSchema>,
): Promise<void> {
  const [line] = await queryDocuments(server, 'phone_lines', (query) =>
    query.where('number', '==', fields.To),
  );
  if (!line) throw new DomainError('not_found', `No phone line has number ${fields.To}`);
  const media = Array.from({ length: fields.NumMedia }, (_value, index) =>
    parseInput(inboundMediaSchema, {
      url: fields[`MediaUrl${index}`],
      contentType: fields[`MediaContentType${index}`],
    }),
  );
  const text = { sid: fields.MessageSid, from: fields.From, body: fields.Body.trim(), media };
  await runSystemTransaction(server, line.org_id, (transaction) =>
    receiveText(transaction, line, text),
  );
}

function acknowledgeWebhook(response: Response): void {
  response.type('text/xml').send('<Response></Response>');
}
