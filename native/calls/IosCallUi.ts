import RNCallKeep, { type EventsPayload } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import type { IosCallsModule } from '@/modules/porchline-calls';
import type { NativeCallEvent, NativeCallUi } from '@/services/calls/callDevices';
import type { AudioRoute, CallEndReason, PhoneCall } from '@/services/calls/callState';
import { Emitter } from '@/services/common/Emitter';
import { logError } from '@/services/common/logError';
import { createSharedHandlers, listenToCallKeep } from './callKeepEvents';
import { formatCallerName, getCallHandle, listAudioPorts, reportCallEnd } from './callKeepValues';

const CALL_OPTIONS = { ios: { supportsGrouping: false, supportsUngrouping: false } };

/** CallKit through callkeep, which `VoipPushSubscriber.swift` has set up at launch. */
export class IosCallUi implements NativeCallUi {
  private readonly events = new Emitter<NativeCallEvent>();
  private readonly calls = new Map<string, PhoneCall>();
  private lastNativelyEndedId: string | null = null;
  private isAudioSessionActive = false;

  constructor(private readonly callsModule: IosCallsModule) {}

  start(listener: (event: NativeCallEvent) => void): void {
    this.events.subscribe(listener);
    listenToCallKeep({
      ...createSharedHandlers(listener),
      answerCall: ({ callUUID }) => listener({ type: 'answered', callId: callUUID }),
      endCall: ({ callUUID }) => {
        this.lastNativelyEndedId = callUUID;
        listener({ type: 'ended', callId: callUUID });
      },
      didDisplayIncomingCall: (event) => this.handleDisplayResult(event),
      didActivateAudioSession: () => this.handleAudioSession(true),
      didDeactivateAudioSession: () => this.handleAudioSession(false),
      didChangeAudioRoute: () => void this.reportAudioRoutes().catch(logError),
      didResetProvider: () => listener({ type: 'reset' }),
    });
  }

  showIncomingCall(call: PhoneCall): void {
    this.calls.set(call.id, call);
    const handleType = call.party.number ? 'number' : 'generic';
    RNCallKeep.displayIncomingCall(
      call.id,
      getCallHandle(call),
      formatCallerName(call),
      handleType,
      false,
      CALL_OPTIONS,
    );
  }

  startOutgoingCall(call: PhoneCall): void {
    this.calls.set(call.id, call);
    RNCallKeep.startCall(call.id, getCallHandle(call), formatCallerName(call));
  }

  answerCall(callId: string): void {
    RNCallKeep.answerIncomingCall(callId);
  }

  updateCall(call: PhoneCall): void {
    const previousCall = this.calls.get(call.id) ?? call;
    this.calls.set(call.id, call);
    if (call.party.displayName !== previousCall.party.displayName) {
      RNCallKeep.updateDisplay(call.id, formatCallerName(call), getCallHandle(call), CALL_OPTIONS);
    }
    if (call.direction === 'in' || call.phase === previousCall.phase) return;
    if (call.phase === 'dialing') RNCallKeep.reportConnectingOutgoingCallWithUUID(call.id);
    if (call.phase === 'active' && previousCall.connectedAtMs === null) {
      RNCallKeep.reportConnectedOutgoingCallWithUUID(call.id);
    }
  }

  endCall(callId: string, reason: CallEndReason): void {
    this.calls.delete(callId);
    const isMemberAction = reason === 'local_hangup' || reason === 'declined';
    if (!isMemberAction) reportCallEnd(callId, reason);
    else if (callId !== this.lastNativelyEndedId) RNCallKeep.endCall(callId);
  }

  setMuted(callId: string, isMuted: boolean): void {
    RNCallKeep.setMutedCall(callId, isMuted);
  }

  setHeld(callId: string, isHeld: boolean): void {
    RNCallKeep.setOnHold(callId, isHeld);
  }

  setAudioRoute(callId: string, route: AudioRoute): void {
    this.selectAudioPort(callId, route).catch(logError);
  }

  setRingbackPlaying(isPlaying: boolean): void {
    this.callsModule.setRingbackPlaying(isPlaying).catch(logError);
  }

  enableBackgroundAudio(): void {
    // CallKit's audio session and the `audio` background mode already provide it.
  }

  private handleDisplayResult(event: EventsPayload['didDisplayIncomingCall']): void {
    const { callUUID: callId, errorCode, fromPushKit, payload } = event;
    // A duplicate is refused while the first report keeps ringing; its push may carry the token.
    if (errorCode && errorCode !== 'CallUUIDAlreadyExists') {
      this.events.emit({ type: 'displayFailed', callId });
    } else if (fromPushKit === '1') {
      this.events.emit({ type: 'pushDisplayed', callId, payload });
    } else if (!this.calls.has(callId)) {
      // The call ended while CallKit was still adding it.
      reportCallEnd(callId, 'missed');
    }
  }

  private handleAudioSession(isActive: boolean): void {
    this.isAudioSessionActive = isActive;
    if (isActive) {
      RTCAudioSession.audioSessionDidActivate();
    } else {
      RTCAudioSession.audioSessionDidDeactivate();
      this.callsModule.setProximitySensorEnabled(false).catch(logError);
      if (this.calls.size === 0) this.callsModule.resetAudioCategory().catch(logError);
    }
    this.events.emit({ type: 'audioSessionChanged', isActive });
    this.reportAudioRoutes().catch(logError);
  }

  private async selectAudioPort(callId: string, route: AudioRoute): Promise<void> {
    if (!this.isAudioSessionActive) return;
    if (route !== 'speaker') await this.callsModule.clearSpeakerOverride();
    const port = (await listAudioPorts()).find((candidate) => candidate.route === route);
    if (port) await RNCallKeep.setAudioRoute(callId, port.name);
  }

  private async reportAudioRoutes(): Promise<void> {
    if (!this.isAudioSessionActive || this.calls.size === 0) return;
    const ports = await listAudioPorts();
    // Headphones without a microphone are not among the ports, so none is then selected.
    const current = ports.find((port) => port.isSelected)?.route ?? 'headset';
    const available = [...new Set([...ports.map((port) => port.route), current])];
    this.events.emit({ type: 'audioRoutesChanged', routes: { current, available } });
    await this.callsModule.setProximitySensorEnabled(
      this.isAudioSessionActive && current === 'earpiece',
    );
  }
}
