import type { NativeCallEvent, NativeCallUi } from '@/services/calls/callDevices';
import type { AudioRoute, PhoneCall } from '@/services/calls/callState';
import { DEFAULT_AUDIO_ROUTES } from '@/services/calls/controller/AudioRouteTracker';
import { Emitter } from '@/services/common/Emitter';
import { ObservableValue } from '@/services/common/ObservableValue';

/** Stands in for CallKit and Telecom. `LockScreen` draws its calls. */
class PreviewCallUi implements NativeCallUi {
  readonly calls = new ObservableValue<PhoneCall[]>([]);
  readonly events = new Emitter<NativeCallEvent>();

  start(listener: (event: NativeCallEvent) => void): void {
    this.events.subscribe(listener);
  }

  showIncomingCall(call: PhoneCall): void {
    this.calls.set([...this.calls.get(), call]);
  }

  startOutgoingCall(call: PhoneCall): void {
    this.calls.set([...this.calls.get(), call]);
    this.setAudioSessionActive(true);
  }

  answerCall(): void {
    this.setAudioSessionActive(true);
  }

  /** The member pressed Answer on the native screen. */
  pressAnswer(callId: string): void {
    this.events.emit({ type: 'answered', callId });
    this.setAudioSessionActive(true);
  }

  updateCall(call: PhoneCall): void {
    this.calls.set(this.calls.get().map((shown) => (shown.id === call.id ? call : shown)));
  }

  endCall(callId: string): void {
    this.calls.set(this.calls.get().filter((call) => call.id !== callId));
    if (this.calls.get().length === 0) this.setAudioSessionActive(false);
  }

  setAudioRoute(_callId: string, current: AudioRoute): void {
    this.events.emit({ type: 'audioRoutesChanged', routes: { ...DEFAULT_AUDIO_ROUTES, current } });
  }

  // `updateCall` carries mute and hold, and a browser has no ringback tone or foreground service.
  setMuted(): void {}
  setHeld(): void {}
  setRingbackPlaying(): void {}
  enableBackgroundAudio(): void {}

  private setAudioSessionActive(isActive: boolean): void {
    this.events.emit({ type: 'audioSessionChanged', isActive });
  }
}

export const previewCallUi = new PreviewCallUi();
