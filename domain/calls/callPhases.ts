import type { FieldsOf } from '@/domain/documents';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { UNRETURNED_FIELDS } from './missedCalls';

export const RING_TIMEOUT_MS = 25 * SECOND_MS;

export type CallFields = FieldsOf<'calls'>;
export type CallChanges = Partial<CallFields>;

export interface FlowContext {
  nowMs: number;
  hasFallbackNumber: boolean;
  /** The id of the ring attempt, should the transition start one. */
  newAttemptId: string;
}

/** Each is longer than the carrier can keep a call in that phase. */
const PHASE_TIMEOUTS_MS = {
  queued: RING_TIMEOUT_MS + MINUTE_MS,
  dialing: 3 * MINUTE_MS,
  forwarding: 2 * MINUTE_MS,
  recording: 10 * MINUTE_MS,
  connected: 4 * HOUR_MS + MINUTE_MS,
};

export function enterPhase(phase: CallFields['phase'], nowMs: number): CallChanges {
  return {
    phase,
    phase_expires_at: phase === 'ended' ? null : nowMs + PHASE_TIMEOUTS_MS[phase],
    transfer_to: null,
  };
}

/** Rings `userIds`. With nobody to ring, the caller goes straight to the fallback or voicemail. */
export function startRinging(
  userIds: string[],
  transferredBy: string | null,
  context: FlowContext,
): CallChanges {
  if (userIds.length === 0) return routeUnansweredCall(context);
  return {
    ...enterPhase('queued', context.nowMs),
    // A text from an earlier ring attempt does not return a transfer that is missed.
    ...UNRETURNED_FIELDS,
    status: 'ringing',
    user_id: null,
    ring: {
      id: context.newAttemptId,
      user_ids: userIds,
      declined_user_ids: [],
      answered_by: null,
      answered_leg_id: null,
      transferred_by: transferredBy,
      expires_at: context.nowMs + RING_TIMEOUT_MS,
    },
  };
}

export function routeUnansweredCall({ nowMs, hasFallbackNumber }: FlowContext): CallChanges {
  if (!hasFallbackNumber) return startRecording(nowMs);
  return { ...enterPhase('forwarding', nowMs), status: 'ringing' };
}

export function startRecording(nowMs: number): CallChanges {
  return { ...enterPhase('recording', nowMs), status: 'missed' };
}

export function connectCall(call: CallFields, nowMs: number): CallChanges {
  return {
    ...enterPhase('connected', nowMs),
    status: 'answered',
    answered_at: call.answered_at ?? nowMs,
  };
}

export function endCall(call: CallFields, nowMs: number): CallChanges {
  if (call.phase === 'ended') return {};
  const changes = enterPhase('ended', nowMs);
  if (call.status === 'ringing')
    changes.status = call.phase === 'dialing' ? 'unanswered' : 'missed';
  if (call.phase === 'connected')
    changes.duration_s = Math.round((nowMs - (call.answered_at ?? nowMs)) / SECOND_MS);
  return changes;
}
