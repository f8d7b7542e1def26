import type { SipAccount } from '@/domain/calls/sipAccount';
import type { Unsubscribe } from '@/services/common/Emitter';
import type { Observable } from '@/services/common/ObservableValue';
import type { CallParty, EndedCall } from './callState';
import type { Ring } from './ring';

/** A stored sign-in that cannot be read is `loading`, never `signed_out`. */
export type CallSignIn =
  { status: 'loading' } | { status: 'signed_out' } | { status: 'signed_in'; userId: string };

export type RingStatus =
  | 'ringing'
  /** By any device, this one included. */
  | 'answered'
  /** By this member, on any device. */
  | 'declined'
  /** The caller left or went to voicemail, or a newer ring attempt replaced this one. */
  | 'ended';

export interface OutgoingCallRequest {
  /** Chosen by the phone, so a lost response and a failure report name one history entry. */
  documentId: string;
  lineId: string;
  number: string;
  customerId: string | null;
}

/**
 * What the call controller needs from the server. Any method can be called while `signIn` is
 * `loading`; it then waits for the sign-in, and rejects if there is none.
 */
export interface CallBackend {
  signIn: Observable<CallSignIn>;
  /** Null when the operator has not configured voice. */
  fetchSipAccount(): Promise<SipAccount | null>;
  /** Rejects with a `DomainError` when the line or the destination is not allowed. */
  startOutgoingCall(request: OutgoingCallRequest): Promise<{ token: string; account: SipAccount }>;
  fetchRingToken(ring: Ring): Promise<string>;
  /** Reports what the server's call document says about `ring`, from the first snapshot on. */
  watchRing(ring: Ring, listener: (status: RingStatus) => void): Unsubscribe;
  declineRing(ring: Ring): Promise<void>;
  /** Stores the target on the call. The controller then ends this phone's leg. */
  transferCall(documentId: string, targetUserId: string): Promise<void>;
  /** Records a call that never connected. Must work offline; called at most once per call. */
  reportFailedCall(call: EndedCall): Promise<void>;
  /** The customer's name in the local store, which can be newer than the pushed one. */
  findCustomerName(party: CallParty): Promise<string | null>;
}
