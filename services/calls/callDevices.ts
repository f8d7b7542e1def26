import type { AudioRoute, AudioRoutes, CallEndReason, PhoneCall } from './callState';
import type { SignallingClient } from './signalling/signallingClient';

export type NativeCallEvent =
  /** iOS reported a VoIP push to CallKit, so the call is already ringing. */
  | { type: 'pushDisplayed'; callId: string; payload: unknown }
  /** The operating system refused to ring, as it does in a Focus mode or an emergency call. */
  | { type: 'displayFailed'; callId: string }
  | { type: 'answered'; callId: string }
  /** The member declined or hung up. */
  | { type: 'ended'; callId: string }
  | { type: 'muteChanged'; callId: string; isMuted: boolean }
  | { type: 'holdChanged'; callId: string; isHeld: boolean }
  | { type: 'speakerPressed'; callId: string }
  | { type: 'digitsPressed'; callId: string; digits: string }
  /** The microphone opens only while the audio session is active. */
  | { type: 'audioSessionChanged'; isActive: boolean }
  | { type: 'audioRoutesChanged'; routes: AudioRoutes }
  /** The operating system discarded every call. */
  | { type: 'reset' };

/** CallKit on iOS; Telecom with the app's own notification and activity on Android. */
export interface NativeCallUi {
  /** Called once. Events from before JavaScript started are delivered first, in order. */
  start(listener: (event: NativeCallEvent) => void): void;
  showIncomingCall(call: PhoneCall): void;
  /** Leads to an active audio session. */
  startOutgoingCall(call: PhoneCall): void;
  /** For an answer given on the app's own screen. Leads to an active audio session. */
  answerCall(callId: string): void;
  /** Called on every change of a call that has been shown or started, until it ends. */
  updateCall(call: PhoneCall): void;
  /** Must be harmless for a call that is unknown or has ended. */
  endCall(callId: string, reason: CallEndReason): void;
  setMuted(callId: string, isMuted: boolean): void;
  setHeld(callId: string, isHeld: boolean): void;
  /** The result arrives as `audioRoutesChanged`. */
  setAudioRoute(callId: string, route: AudioRoute): void;
  setRingbackPlaying(isPlaying: boolean): void;
  /** Called with the microphone permission granted, just before the microphone opens. */
  enableBackgroundAudio(): void;
}

/** `undetermined`: the system prompt can be shown. `denied`: only Settings can change it. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export interface MicrophoneCapture {
  stream: MediaStream;
  close(): void;
}

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  /** Prompts only if the permission is `undetermined`. */
  requestPermission(): Promise<MicrophonePermission>;
  open(): Promise<MicrophoneCapture>;
}

export interface CallReadiness {
  /** False on an Android device without Telecom, which can neither ring nor call. */
  isCallingAccountAvailable(): Promise<boolean>;
  /** Whether a call may cover Android's lock screen. `not_required` on iOS. */
  getFullScreenPermission(): Promise<'granted' | 'denied' | 'not_required'>;
  openFullScreenSettings(): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Everything that calls need from the phone. */
export interface CallDevices {
  ui: NativeCallUi;
  signalling: SignallingClient;
  microphone: Microphone;
  readiness: CallReadiness;
}
