import { Router, type RequestHandler } from 'express';
import { parseInput } from '@/domain/errors';
import { requireCarrierSignature } from '@/functions/src/carrier/signature';
import type { Server } from '@/functions/src/core/server';
import { createRingbackTone } from './ringback';
import {
  createCallWebhooks,
  createEntryWebhooks,
  type CallParameters,
  type WebhookHandler,
} from './voiceWebhooks';
import { carrierLegSchema } from './webhookFields';

export function createVoiceRouter(server: Server): Router {
  const router = Router();
  router.get('/voice/ringback.wav', (_request, response) => {
    response
      .type('audio/wav')
      .set('Cache-Control', 'public, max-age=86400')
      .send(createRingbackTone());
  });

  router.use('/voice', requireCarrierSignature(server.settings));
  for (const [path, handler] of Object.entries(createEntryWebhooks(server))) {
    router.post(`/voice/${path}`, respondWithVerbs(handler));
  }
  for (const [path, handler] of Object.entries(createCallWebhooks(server))) {
    router.post(`/voice/calls/:orgId/:callId/${path}`, respondWithVerbs(handler));
  }
  return router;
}

function respondWithVerbs(handler: WebhookHandler): RequestHandler<CallParameters> {
  return async (request, response) => {
    const verbs = await handler(parseInput(carrierLegSchema, request.body), request.params);
    response
      .type('text/xml')
      .send(`<?xml version="1.0" encoding="UTF-8"?><Response>${verbs ?? ''}</Response>`);
  };
}
