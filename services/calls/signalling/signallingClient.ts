import type { SipAccount } from '@/domain/calls/sipAccount';

export interface SignallingTarget {
  account: SipAccount;
  /** The INVITE's destination: the line for an incoming call, the customer for an outgoing one. */
  number: string;
}

export type SignallingEndCause = 'remote_hangup' | 'busy' | 'unauthorized' | 'rejected' | 'failed';

export type SignallingEvent =
  | { type: 'inviteSent' }
  | { type: 'remoteRinging'; hasEarlyMedia: boolean }
  | { type: 'connected' }
  | { type: 'interrupted' }
  | { type: 'recovered' }
  | { type: 'ended'; cause: SignallingEndCause };

/** The signalling and media of one call. */
export interface SignallingSession {
  /** Sends the INVITE as soon as the socket is open. The caller keeps ownership of `stream`. */
  connect(token: string, stream: MediaStream): void;
  setMuted(isMuted: boolean): void;
  setHeld(isHeld: boolean): void;
  sendDigits(digits: string): void;
  /** Moves a connected call to the current network. */
  reconnect(): void;
  /** Cancels or hangs up. No event follows. */
  close(): void;
}

export interface SignallingClient {
  /** Opens the socket and gathers the offer, without the microphone and without an INVITE. */
  prepare(target: SignallingTarget, listener: (event: SignallingEvent) => void): SignallingSession;
}
