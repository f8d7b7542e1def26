import { Router, type RequestHandler } from 'express';
import { shouldKeepWaiting, type CallEvent } from '@/domain/calls/callFlow';
import { parseInput } from '@/domain/errors';
import { requireCarrierSignature } from '@/functions/src/carrier/signature';
import { getDocument } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { recordCallEvent, routeCustomer, type CallReference } from './callEvents';
import { receiveCall, recordCallerHangUp } from './incomingCalls';
import { createRingbackTone } from './ringback';
import { receiveInvite } from './sipInvites';
import { copyVoicemail } from './voicemail';
import { LEAVE_XML, renderWaitVerbs } from './voiceXml';
import {
  CALL_TOKEN_FIELD,
  carrierLegSchema,
  getDialResult,
  isLegConnected,
  type CarrierLeg,
} from './webhookFields';

/** The signature covers the URL, so its parameters are the ones that `getCallUrl` wrote. */
interface CallParameters extends CallReference {
  attemptId: string;
  segmentIndex: string;
}

/** Returns the verbs for the leg. With none, a leg that was waiting for verbs hangs up. */
type WebhookHandler = (leg: CarrierLeg, parameters: CallParameters) => Promise<string | void>;

export function createVoiceRouter(server: Server): Router {
  const router = Router();
  router.get('/voice/ringback.wav', (_request, response) => {
    response
      .type('audio/wav')
      .set('Cache-Control', 'public, max-age=86400')
      .send(createRingbackTone());
  });

  function addWebhook(path: string, handler: WebhookHandler): void {
    const respondWithVerbs: RequestHandler<CallParameters> = async (request, response) => {
      const verbs = await handler(parseInput(carrierLegSchema, request.body), request.params);
      response
        .type('text/xml')
        .send(`<?xml version="1.0" encoding="UTF-8"?><Response>${verbs ?? ''}</Response>`);
    };
    router
      .route(`/voice/${path}`)
      .post(requireCarrierSignature(server.settings))
      .post(respondWithVerbs);
  }

  // The operator enters these three at the carrier.
  addWebhook('incoming', (leg) => receiveCall(server, leg));
  addWebhook('sip', (leg) => receiveInvite(server, leg.CallSid, leg[CALL_TOKEN_FIELD]));
  addWebhook('status', async (leg) => {
    if (!isLegConnected(leg)) await recordCallerHangUp(server, leg);
  });

  for (const [path, handler] of Object.entries(createCallWebhooks(server))) {
    addWebhook(`calls/:orgId/:callId/${path}`, handler);
  }
  return router;
}

/** The webhooks that our own verbs name, by their path below a call's URL. */
function createCallWebhooks(server: Server): Record<string, WebhookHandler> {
  function recordEvent(createEvent: (leg: CarrierLeg) => CallEvent): WebhookHandler {
    return (leg, call) => recordCallEvent(server, call, createEvent(leg));
  }

  return {
    'wait/:segmentIndex': async (_leg, { callId, segmentIndex }) => {
      const call = await getDocument(server, 'calls', callId);
      if (!call || !shouldKeepWaiting(call, server.getNowMs())) return LEAVE_XML;
      return renderWaitVerbs(server.settings, call, Number(segmentIndex));
    },
    'queue-exit/:attemptId': (leg, call) =>
      routeCustomer(server, call, {
        type: 'queueExited',
        attemptId: call.attemptId,
        wasBridged: leg.QueueResult === 'bridged',
        isCustomerConnected: isLegConnected(leg),
      }),
    'fallback-answered': recordEvent(() => ({ type: 'fallbackAnswered' })),
    'fallback-ended': (leg, call) =>
      routeCustomer(server, call, {
        type: 'fallbackDialEnded',
        result: getDialResult(leg),
        isCustomerConnected: isLegConnected(leg),
      }),
    'dial-answered': recordEvent((leg) => ({ type: 'customerAnswered', legId: leg.CallSid })),
    'dial-ended': recordEvent((leg) => ({ type: 'customerDialEnded', result: getDialResult(leg) })),
    redirected: (_leg, call) => routeCustomer(server, call, { type: 'customerRedirected' }),
    'recording-ended': recordEvent(() => ({ type: 'hungUp' })),
    recording: async ({ RecordingStatus, RecordingUrl, RecordingDuration }, { orgId, callId }) => {
      if (RecordingStatus !== 'completed' || !RecordingUrl || RecordingDuration === 0) return;
      await runSystemTransaction(server, orgId, async (transaction) =>
        transaction.recordEffect(copyVoicemail, {
          call_id: callId,
          url: RecordingUrl,
          duration_s: RecordingDuration,
        }),
      );
    },
  };
}
