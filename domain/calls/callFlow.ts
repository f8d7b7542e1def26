import { SECOND_MS } from '@/domain/time';
import {
  connectCall,
  endCall,
  enterPhase,
  routeUnansweredCall,
  startRecording,
  startRinging,
  type CallChanges,
  type CallFields,
  type FlowContext,
} from './callPhases';
import { declineRingAttempt, isRingingUser } from './ringAttempts';

/** How long past the ring timeout a caller waits for a member who has claimed the call. */
const BRIDGE_TIMEOUT_MS = 10 * SECOND_MS;

export interface DialResult {
  status: 'answered' | 'unanswered' | 'failed';
  durationSeconds: number;
}

interface QueueExit {
  attemptId: string;
  wasBridged: boolean;
  isCustomerConnected: boolean;
}

export type CallEvent =
  | { type: 'claimed'; attemptId: string; userId: string; legId: string }
  | { type: 'declined'; attemptId: string; userId: string }
  | ({ type: 'queueExited' } & QueueExit)
  | { type: 'customerAnswered'; legId: string }
  | { type: 'customerDialEnded'; result: DialResult }
  /** The carrier took the customer of an outgoing call off the member's leg, for a transfer. */
  | { type: 'customerRedirected' }
  | { type: 'fallbackAnswered' }
  | { type: 'fallbackDialEnded'; result: DialResult; isCustomerConnected: boolean }
  | { type: 'hungUp' | 'expired' };

/**
 * Returns how `event` changes `call`. Carriers repeat and reorder webhooks, so an event that does
 * not fit the current phase changes nothing, and nothing leads out of the phase `ended`.
 */
export function applyCallEvent(
  call: CallFields,
  event: CallEvent,
  context: FlowContext,
): CallChanges {
  const { nowMs } = context;
  const { ring } = call;
  switch (event.type) {
    case 'claimed':
      if (!ring || !isRingingUser(call, event.attemptId, event.userId, nowMs)) return {};
      return {
        ...connectCall(call, nowMs),
        user_id: event.userId,
        ring: { ...ring, answered_by: event.userId, answered_leg_id: event.legId },
      };
    case 'declined':
      return declineRingAttempt(call, event.attemptId, event.userId, nowMs);
    case 'queueExited':
      return applyQueueExit(call, event, context);
    case 'customerAnswered':
      return call.phase === 'dialing'
        ? { ...connectCall(call, nowMs), dialed_leg_id: event.legId }
        : {};
    case 'customerDialEnded':
      // A transfer ends the first member's leg while the customer stays on the call.
      if (ring || call.transfer_to) return {};
      if (call.phase === 'ended' && event.result.status !== 'answered') return {};
      return applyDialResult(event.result, nowMs);
    case 'customerRedirected':
      return call.transfer_to && !ring
        ? startRinging([call.transfer_to], call.user_id, context)
        : {};
    case 'fallbackAnswered':
      return call.phase === 'forwarding' ? connectCall(call, nowMs) : {};
    case 'fallbackDialEnded':
      if (event.result.status === 'answered') return applyDialResult(event.result, nowMs);
      if (call.phase !== 'forwarding') return {};
      return event.isCustomerConnected ? startRecording(nowMs) : endCall(call, nowMs);
    case 'hungUp':
      return endCall(call, nowMs);
    case 'expired':
      if (call.phase_expires_at === null || nowMs < call.phase_expires_at) return {};
      // The carrier never reported the end, so the duration is unknown.
      return { ...endCall(call, nowMs), duration_s: call.duration_s };
  }
}

/** False once the caller should leave the queue for the fallback number or voicemail. */
export function shouldKeepWaiting(call: CallFields, nowMs: number): boolean {
  const { ring } = call;
  if (!ring) return false;
  if (call.phase === 'connected') return nowMs < ring.expires_at + BRIDGE_TIMEOUT_MS;
  return ring.user_ids.some((userId) => isRingingUser(call, ring.id, userId, nowMs));
}

function applyQueueExit(call: CallFields, exit: QueueExit, context: FlowContext): CallChanges {
  const { ring } = call;
  const isCurrent =
    ring?.id === exit.attemptId && (call.phase === 'queued' || ring.answered_by !== null);
  if (!isCurrent) return {};

  if (exit.wasBridged) {
    return call.transfer_to && exit.isCustomerConnected
      ? startRinging([call.transfer_to], call.user_id, context)
      : endCall(call, context.nowMs);
  }

  // A member may have claimed the call, but never spoke to the caller.
  const unclaimed = {
    user_id: null,
    answered_at: null,
    duration_s: 0,
    ring: { ...ring, answered_by: null, answered_leg_id: null },
  };
  return exit.isCustomerConnected && call.phase !== 'ended'
    ? { ...unclaimed, ...routeUnansweredCall(context) }
    : { ...unclaimed, ...enterPhase('ended', context.nowMs), status: 'missed' };
}

function applyDialResult({ status, durationSeconds }: DialResult, nowMs: number): CallChanges {
  return { ...enterPhase('ended', nowMs), status, duration_s: durationSeconds };
}
