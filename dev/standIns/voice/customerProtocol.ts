/** The WebSocket messages between the stand-in and the customer's phone page. */

export type CustomerStatus = 'idle' | 'calling' | 'incoming' | 'connected' | 'recording';

export type CarrierMessage =
  | { type: 'status'; status: CustomerStatus; peerNumber: string }
  /** A new `bridgeId` is a new far end, which needs a new peer connection. */
  | { type: 'offer'; bridgeId: string; sdp: string }
  | { type: 'play'; url: string }
  /** A spoken greeting or a keypad digit. */
  | { type: 'heard'; text: string };

/** A binary message is a voicemail, as a WAV file. */
export type CustomerMessage =
  | { type: 'dial'; number: string }
  | { type: 'accept' }
  | { type: 'answer'; sdp: string }
  | { type: 'hangUp' };
