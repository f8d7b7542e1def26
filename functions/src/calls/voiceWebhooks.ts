import { shouldKeepWaiting, type CallEvent } from '@/domain/calls/callFlow';
import { getDocument } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { recordCallEvent, routeCustomer, type CallReference } from './callEvents';
import { receiveCall, recordCallerHangUp } from './incomingCalls';
import { receiveInvite } from './sipInvites';
import { copyVoicemail } from './voicemail';
import { LEAVE_XML, renderWaitVerbs } from './voiceXml';
import { CALL_TOKEN_FIELD, getDialResult, isLegConnected, type CarrierLeg } from './webhookFields';

/** The signature covers the URL, so its parameters are the ones that `getCallUrl` wrote. */
export interface CallParameters extends CallReference {
  attemptId: string;
  segmentIndex: string;
}

/** Returns the verbs for the leg. With none, a leg that was waiting for verbs hangs up. */
export type WebhookHandler = (
  leg: CarrierLeg,
  parameters: CallParameters,
) => Promise<string | void>;

/** The webhooks that the operator enters at the carrier, by their path below `/voice`. */
export function createEntryWebhooks(server: Server): Record<string, WebhookHandler> {
  return {
    incoming: (leg) => receiveCall(server, leg),
    sip: (leg) => receiveInvite(server, leg.CallSid, leg[CALL_TOKEN_FIELD]),
    status: async (leg) => {
      if (!isLegConnected(leg)) await recordCallerHangUp(server, leg);
    },
  };
}

/** The webhooks that our own verbs name, by their path below a call's URL. */
export function createCallWebhooks(server: Server): Record<string, WebhookHandler> {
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
    recording: async (leg, { orgId, callId }) => {
      const { RecordingSid, RecordingStatus, RecordingUrl, RecordingDuration } = leg;
      if (RecordingStatus !== 'completed' || !RecordingUrl || RecordingDuration === 0) return;
      await runSystemTransaction(server, orgId, async (transaction) =>
        transaction.recordEffect(copyVoicemail, {
          call_id: callId,
          url: RecordingUrl,
          duration_s: RecordingDuration,
          recording_sid: RecordingSid,
        }),
      );
    },
  };
}
