import type { CallPhase } from '@/services/calls/callState';

export type CallTrigger =
  'ring' | 'answer' | 'remoteRing' | 'connect' | 'interrupt' | 'recover' | 'end';

/** The call state machine. A trigger that a phase does not list is ignored in that phase. */
export const CALL_TRANSITIONS: Record<CallPhase, Partial<Record<CallTrigger, CallPhase>>> = {
  verifying: { ring: 'ringing', end: 'ended' },
  ringing: { answer: 'connecting', end: 'ended' },
  connecting: { remoteRing: 'dialing', connect: 'active', end: 'ended' },
  dialing: { connect: 'active', end: 'ended' },
  active: { interrupt: 'reconnecting', end: 'ended' },
  reconnecting: { recover: 'active', end: 'ended' },
  ended: {},
};

/** From answering or placing a call until its INVITE is sent. */
export const CONNECT_TIMEOUT_MS = 15_000;
/** From sending the INVITE until the carrier rings the customer or accepts. */
export const INVITE_TIMEOUT_MS = 20_000;
/** From a rejected answer until the call document says why. */
export const REJECTION_TIMEOUT_MS = 3000;
export const DIAL_TIMEOUT_MS = 120_000;
export const RECONNECT_TIMEOUT_MS = 30_000;
