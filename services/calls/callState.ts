export type CallPhase =
  /** A push that looks expired waits for the call document. Never listed in `CallState`. */
  | 'verifying'
  | 'ringing'
  /** Answered or placed on this phone, and not yet accepted by the carrier. */
  | 'connecting'
  /** The customer's phone is ringing. */
  | 'dialing'
  | 'active'
  | 'reconnecting'
  | 'ended';

export type CallEndReason =
  | 'local_hangup'
  | 'remote_hangup'
  | 'transferred'
  | 'declined'
  | 'declined_elsewhere'
  | 'answered_elsewhere'
  /** The caller hung up, the ring timed out, or the operating system refused to ring. */
  | 'missed'
  /** The customer did not pick up. */
  | 'unanswered'
  | 'busy'
  /** The call never connected: "Call failed". */
  | 'failed'
  /** A connected call lost its connection and did not recover. */
  | 'connection_lost'
  /** The server refused an outgoing call; see `errorCode`. */
  | 'refused'
  | 'microphone_denied'
  | 'signed_out'
  | 'test_answered';

/** `system` is a hold by the operating system, as for a cellular call. */
export type HoldReason = 'member' | 'other_call' | 'system';

export type AudioRoute = 'earpiece' | 'speaker' | 'bluetooth' | 'headset';

export interface AudioRoutes {
  current: AudioRoute;
  available: AudioRoute[];
}

export interface CallLine {
  id: string;
  label: string;
  number: string;
}

export interface CallParty {
  customerId: string | null;
  /** Null when the number is withheld. */
  number: string | null;
  /** The customer's name or formatted number. Never empty. */
  displayName: string;
}

/** A call as this phone takes part in it. Times are on the phone's clock. */
export interface PhoneCall {
  /** The native call's UUID, which the controller's methods take. */
  id: string;
  /** The id of the call document. Equal to `id` for an outgoing call. */
  documentId: string;
  direction: 'in' | 'out';
  phase: CallPhase;
  line: CallLine;
  party: CallParty;
  transferredBy: string | null;
  isTest: boolean;
  isMuted: boolean;
  holdReason: HoldReason | null;
  startedAtMs: number;
  connectedAtMs: number | null;
}

export interface EndedCall extends PhoneCall {
  endReason: CallEndReason;
  /** The code of the server's `DomainError` when `endReason` is `refused`. */
  errorCode: string | null;
  durationSeconds: number;
}

export interface CallState {
  /** At most two, oldest first. */
  calls: PhoneCall[];
  /** Calls that the member answered or placed, oldest first, until each is dismissed. */
  endedCalls: EndedCall[];
  audioRoutes: AudioRoutes;
}

/** True from the moment that the member answers or places `call` until it ends. */
export function isCallInProgress(call: PhoneCall): boolean {
  return ['connecting', 'dialing', 'active', 'reconnecting'].includes(call.phase);
}

/** Returns the call to show: a ringing call, else the one that is not on hold. */
export function getForegroundCall(calls: PhoneCall[]): PhoneCall | null {
  return (
    calls.find((call) => call.phase === 'ringing') ??
    calls.find((call) => call.holdReason === null) ??
    calls[0] ??
    null
  );
}
