import { AppRegistry } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import {
  CALL_SERVICE_TASK_NAME,
  type AndroidCallsModule,
  type CallAction,
} from '@/modules/porchline-calls';
import type { NativeCallEvent, NativeCallUi } from '@/services/calls/callDevices';
import type { AudioRoute, CallEndReason, PhoneCall } from '@/services/calls/callState';
import { Emitter } from '@/services/common/Emitter';
import { logError } from '@/services/common/logError';
import { waitForValue } from '@/services/common/waitForValue';
import { AndroidCallDisplay } from './AndroidCallDisplay';
import { createSharedHandlers, listenToCallKeep } from './callKeepEvents';
import { formatCallerName, getCallHandle, listAudioPorts, reportCallEnd } from './callKeepValues';

const CALLKEEP_OPTIONS = {
  ios: { appName: 'Porchline' },
  // The alert texts are required by callkeep's types, and never shown in self-managed mode.
  android: {
    selfManaged: true,
    additionalPermissions: [],
    alertTitle: '',
    alertDescription: '',
    cancelButton: '',
    okButton: '',
  },
};

/** Keyed by the results of Android's `CallAudioState.audioRouteToString`. */
const ROUTES_BY_TELECOM_NAME: Record<string, AudioRoute> = {
  EARPIECE: 'earpiece',
  SPEAKER: 'speaker',
  BLUETOOTH: 'bluetooth',
  WIRED_HEADSET: 'headset',
};

const PORT_NAMES: Record<AudioRoute, string> = {
  earpiece: 'Phone',
  speaker: 'Speaker',
  bluetooth: 'Bluetooth',
  headset: 'Headset',
};

/** Self-managed Telecom through callkeep, with the local module's notifications and activity. */
export class AndroidCallUi implements NativeCallUi {
  private readonly events = new Emitter<NativeCallEvent>();
  private readonly display: AndroidCallDisplay;

  constructor(private readonly callsModule: AndroidCallsModule) {
    this.display = new AndroidCallDisplay(callsModule);
  }

  start(listener: (event: NativeCallEvent) => void): void {
    const { hasCallInProgress } = this.display;
    this.events.subscribe(listener);
    AppRegistry.registerHeadlessTask(CALL_SERVICE_TASK_NAME, () => async () => {
      await waitForValue(hasCallInProgress, (isInProgress) => !isInProgress);
    });
    // callkeep reports activation for each call, and never deactivation.
    hasCallInProgress.subscribe((isInProgress) => {
      if (!isInProgress) listener({ type: 'audioSessionChanged', isActive: false });
    });
    this.callsModule.addListener('onCallAction', (action) => this.handleCallAction(action));
    listenToCallKeep({
      ...createSharedHandlers(listener),
      answerCall: ({ callUUID }) => {
        // callkeep leaves an answered connection in the ringing state.
        RNCallKeep.setCurrentCallActive(callUUID);
        listener({ type: 'answered', callId: callUUID });
      },
      endCall: ({ callUUID }) => listener({ type: 'ended', callId: callUUID }),
      showIncomingCallUi: ({ callUUID }) => this.handleConnectionCreated(callUUID),
      didReceiveStartCallAction: ({ callUUID }) => {
        if (callUUID) this.handleConnectionCreated(callUUID);
      },
      createIncomingConnectionFailed: ({ callUUID }) =>
        listener({ type: 'displayFailed', callId: callUUID }),
      silenceIncomingCall: ({ callUUID }) =>
        this.display.updateEntry(callUUID, { isSilenced: true }),
      didActivateAudioSession: () =>
        listener({ type: 'audioSessionChanged', isActive: hasCallInProgress.get() }),
      didChangeAudioRoute: ({ output }) => void this.reportAudioRoutes(output).catch(logError),
    });
    // `setup` replays the buffered events, so it comes after the listeners.
    RNCallKeep.setup(CALLKEEP_OPTIONS).catch(logError);
    // Native calls outlive a destroyed runtime, and Telecom refuses a new call while one rings.
    RNCallKeep.endAllCalls();
    this.callsModule.setCalls([]).catch(logError);
  }

  showIncomingCall(call: PhoneCall): void {
    this.display.addCall(call);
    RNCallKeep.displayIncomingCall(call.id, getCallHandle(call), formatCallerName(call));
  }

  startOutgoingCall(call: PhoneCall): void {
    this.display.addCall(call);
    RNCallKeep.startCall(call.id, getCallHandle(call), formatCallerName(call));
  }

  answerCall(callId: string): void {
    // During a cellular call, Telecom creates the connection without `showIncomingCallUi`.
    // callkeep ignores a repeated answer, and one from before the connection exists.
    RNCallKeep.answerIncomingCall(callId);
  }

  updateCall(call: PhoneCall): void {
    const wasConnecting = this.display.getEntry(call.id)?.call.connectedAtMs === null;
    if (call.direction === 'out' && call.phase === 'active' && wasConnecting) {
      RNCallKeep.setCurrentCallActive(call.id);
    }
    this.display.updateEntry(call.id, { call });
  }

  endCall(callId: string, reason: CallEndReason): void {
    // `RNCallKeep.endCall` also resets the audio mode, which would silence a remaining call.
    reportCallEnd(callId, reason);
    this.display.removeCall(callId);
  }

  setMuted(): void {
    // `RNCallKeep.setMutedCall` does not mute Telecom, so the next route change would report an
    // unmute. `updateCall` shows the state instead.
  }

  setHeld(callId: string, isHeld: boolean): void {
    RNCallKeep.setOnHold(callId, isHeld);
  }

  setAudioRoute(callId: string, route: AudioRoute): void {
    RNCallKeep.setAudioRoute(callId, PORT_NAMES[route]).catch(logError);
  }

  setRingbackPlaying(isPlaying: boolean): void {
    this.callsModule.setRingbackPlaying(isPlaying).catch(logError);
  }

  enableBackgroundAudio(): void {
    this.callsModule.startCallService().catch(logError);
  }

  /** Applies what happened to the call before Telecom had created its connection. */
  private handleConnectionCreated(callId: string): void {
    const call = this.display.getEntry(callId)?.call;
    this.display.updateEntry(callId, { hasConnection: true });
    if (!call) reportCallEnd(callId, 'missed');
    else if (call.direction === 'in' && call.phase !== 'ringing') this.answerCall(callId);
  }

  private handleCallAction({ callId, action }: CallAction): void {
    const call = this.display.getEntry(callId)?.call;
    if (!call) return;
    switch (action) {
      case 'answer':
        // The controller holds any other call before Telecom makes this one active.
        this.events.emit({ type: 'answered', callId });
        return this.answerCall(callId);
      case 'end':
        return this.events.emit({ type: 'ended', callId });
      case 'mute':
        return this.events.emit({ type: 'muteChanged', callId, isMuted: !call.isMuted });
      case 'speaker':
        return this.events.emit({ type: 'speakerPressed', callId });
      case 'hold':
        return this.setHeld(callId, call.holdReason === null);
    }
  }

  private async reportAudioRoutes(telecomName: string): Promise<void> {
    const current = ROUTES_BY_TELECOM_NAME[telecomName];
    if (!current) return;
    this.display.setAudioRoute(current);
    const routes = new Set([...(await listAudioPorts()).map((port) => port.route), current]);
    // Telecom offers a wired headset in place of the earpiece.
    if (routes.has('headset')) routes.delete('earpiece');
    this.events.emit({ type: 'audioRoutesChanged', routes: { current, available: [...routes] } });
  }
}
