import type { SecureStorage } from '@/services/auth/account';
import type { CallBackend, CallSignIn } from '@/services/calls/callBackend';
import type { CallDevices, NativeCallEvent } from '@/services/calls/callDevices';
import {
  isCallInProgress,
  type AudioRoute,
  type CallState,
  type EndedCall,
} from '@/services/calls/callState';
import { parseRingPush, type Ring } from '@/services/calls/ring';
import { logError } from '@/services/common/logError';
import { ObservableValue, type Observable } from '@/services/common/ObservableValue';
import { waitForValue } from '@/services/common/waitForValue';
import { AudioRouteTracker, DEFAULT_AUDIO_ROUTES } from './AudioRouteTracker';
import type { CallContext, CallMachine } from './CallMachine';
import { CallRegistry } from './CallRegistry';
import { IncomingCall } from './IncomingCall';
import { OutgoingCall, type CallDestination } from './OutgoingCall';
import { SipAccountCache } from './SipAccountCache';

const MAX_CALL_COUNT = 2;

export interface CallControllerDependencies {
  devices: CallDevices;
  backend: CallBackend;
  secureStorage: SecureStorage;
  /** Such as `wifi`; null while the server cannot be reached. */
  networkType: Observable<string | null>;
  /** Returns a random lowercase UUID. */
  createId(): string;
}

export type PlaceCallResult =
  'started' | 'microphone_denied' | 'calling_unavailable' | 'call_in_progress';

/** Runs every call on this phone. Create it at entry scope: it needs no mounted component. */
export class CallController {
  private readonly currentState = new ObservableValue<CallState>({
    calls: [],
    endedCalls: [],
    audioRoutes: DEFAULT_AUDIO_ROUTES,
  });
  readonly state: Observable<CallState> = this.currentState;

  private readonly isAudioSessionActive = new ObservableValue(false);
  private readonly isIdle = new ObservableValue(true);
  private readonly audioRoutes = new AudioRouteTracker();
  private readonly devices: CallDevices;
  private readonly calls: CallRegistry;
  private readonly context: CallContext;
  private endedCalls: EndedCall[] = [];
  private pendingRequestCount = 0;
  private lastNetworkType: string | null;

  constructor(private readonly dependencies: CallControllerDependencies) {
    const { devices, backend, secureStorage, networkType } = dependencies;
    this.devices = devices;
    this.calls = new CallRegistry(devices.ui);
    this.context = {
      devices,
      backend,
      sipAccounts: new SipAccountCache(secureStorage, backend),
      isAudioSessionActive: this.isAudioSessionActive,
      onChange: () => this.publishState(),
      onEnd: (call, wasInProgress) => this.handleCallEnd(call, wasInProgress),
      trackRequest: (request) => void this.trackRequest(request),
    };
    this.lastNetworkType = networkType.get();
    networkType.subscribe((type) => this.handleNetworkType(type));
    backend.signIn.subscribe((signIn) => this.handleSignIn(signIn));
    this.handleSignIn(backend.signIn.get());
    devices.ui.start((event) => this.handleNativeEvent(event));
  }

  /** Rings for the data of a push. Returns false if `payload` is not a ring push. */
  receiveRingPush(payload: unknown): boolean {
    const ring = parseRingPush(payload);
    if (ring) this.receiveRing(ring);
    return ring !== null;
  }

  /** Rings once per `ring.id`, however often pushes and the listener report it. */
  receiveRing(ring: Ring): void {
    this.handleRing(ring, false);
  }

  /** Resolves when the call has started. Its progress and its end appear in `state`. */
  async placeCall(destination: CallDestination): Promise<PlaceCallResult> {
    const { microphone, readiness } = this.devices;
    if (!(await readiness.isCallingAccountAvailable())) return 'calling_unavailable';
    if ((await microphone.requestPermission()) !== 'granted') return 'microphone_denied';
    if (this.context.backend.signIn.get().status === 'signed_out') return 'calling_unavailable';
    if (this.state.get().calls.length > 0) return 'call_in_progress';
    const machine = new OutgoingCall(this.context, this.dependencies.createId(), destination);
    this.calls.add(machine);
    machine.start();
    return 'started';
  }

  answerCall(callId: string): void {
    const machine = this.calls.get(callId);
    if (machine?.call.phase !== 'ringing') return;
    this.applyAnswer(machine);
    if (!machine.call.isTest) this.devices.ui.answerCall(callId);
  }

  /** Declines a ringing call, and hangs up any other. */
  endCall(callId: string): void {
    this.calls.get(callId)?.hangUp();
  }

  setMuted(callId: string, isMuted: boolean): void {
    const machine = this.calls.get(callId);
    if (!machine) return;
    machine.setMuted(isMuted);
    this.devices.ui.setMuted(callId, machine.call.isMuted);
  }

  /** Resuming one call holds the other. */
  setHeld(callId: string, isHeld: boolean): void {
    const machine = this.calls.get(callId);
    if (machine) this.calls.setHoldReason(machine, isHeld ? 'member' : null);
  }

  sendDigits(callId: string, digits: string): void {
    this.calls.get(callId)?.sendDigits(digits);
  }

  setAudioRoute(callId: string, route: AudioRoute): void {
    if (this.calls.get(callId)) this.devices.ui.setAudioRoute(callId, route);
  }

  setSpeakerOn(callId: string, isOn: boolean): void {
    this.setAudioRoute(callId, isOn ? 'speaker' : this.audioRoutes.getRouteAfterSpeaker());
  }

  /** Rejects, and leaves the call connected, if the server does not accept the transfer. */
  async transferCall(callId: string, targetUserId: string): Promise<void> {
    const machine = this.calls.get(callId);
    if (!machine || machine.call.connectedAtMs === null) return;
    await this.context.backend.transferCall(machine.call.documentId, targetUserId);
    machine.end('transferred');
  }

  dismissEndedCall(callId: string): void {
    this.endedCalls = this.endedCalls.filter((call) => call.id !== callId);
    this.publishState();
  }

  /** Stays pending until every call has ended and its decline or failure report has settled. */
  async waitUntilIdle(): Promise<void> {
    await waitForValue(this.isIdle, (isIdle) => isIdle);
  }

  private handleRing(ring: Ring, isDisplayed: boolean): void {
    const existingMachine = this.calls.get(ring.id);
    if (existingMachine instanceof IncomingCall) {
      existingMachine.receiveDuplicate(ring, isDisplayed);
      return;
    }
    const hasCapacity = this.calls.listAll().length < MAX_CALL_COUNT;
    if (!hasCapacity || this.calls.hasEnded(ring.id) || !this.canRingUser(ring.userId)) {
      if (isDisplayed) this.devices.ui.endCall(ring.id, 'missed');
      return;
    }
    const machine = new IncomingCall(this.context, ring);
    this.calls.add(machine);
    this.updateIdleStatus();
    machine.start(isDisplayed);
  }

  private canRingUser(userId: string): boolean {
    const signIn = this.context.backend.signIn.get();
    return signIn.status === 'signed_in' ? signIn.userId === userId : signIn.status === 'loading';
  }

  private applyAnswer(machine: CallMachine): void {
    if (!(machine instanceof IncomingCall) || machine.call.phase !== 'ringing') return;
    if (!machine.call.isTest) this.calls.holdOtherCalls(machine);
    machine.answer();
  }

  private handleNativeEvent(event: NativeCallEvent): void {
    switch (event.type) {
      case 'pushDisplayed': {
        const ring = parseRingPush(event.payload);
        if (ring) this.handleRing(ring, true);
        else if (!this.calls.get(event.callId)) this.devices.ui.endCall(event.callId, 'failed');
        break;
      }
      case 'audioSessionChanged':
        this.isAudioSessionActive.set(event.isActive);
        break;
      case 'audioRoutesChanged':
        this.audioRoutes.update(event.routes);
        this.publishState();
        break;
      case 'reset':
        for (const machine of this.calls.listAll()) machine.end('connection_lost');
        break;
      default:
        this.handleNativeCallEvent(event);
    }
  }

  private handleNativeCallEvent(event: Extract<NativeCallEvent, { callId: string }>): void {
    const machine = this.calls.get(event.callId);
    if (!machine) {
      // Nothing can connect this call, so it must not stay on the native screen.
      if (event.type === 'answered') this.devices.ui.endCall(event.callId, 'failed');
      return;
    }
    switch (event.type) {
      case 'displayFailed':
        // The refusal of a late duplicate push must not end a call that was answered.
        if (!isCallInProgress(machine.call)) machine.end('missed');
        return;
      case 'answered':
        return this.applyAnswer(machine);
      case 'ended':
        return machine.hangUp();
      case 'muteChanged':
        return machine.setMuted(event.isMuted);
      case 'holdChanged':
        return this.calls.applyNativeHold(machine, event.isHeld);
      case 'speakerPressed':
        return this.setSpeakerOn(event.callId, this.audioRoutes.routes.current !== 'speaker');
      case 'digitsPressed':
        return machine.sendDigits(event.digits);
    }
  }

  private handleSignIn(signIn: CallSignIn): void {
    const { sipAccounts } = this.context;
    for (const machine of this.calls.listAll()) {
      const isForOtherUser =
        machine instanceof IncomingCall && !this.canRingUser(machine.ring.userId);
      if (signIn.status === 'signed_out' || isForOtherUser) machine.end('signed_out');
    }
    if (signIn.status === 'signed_in') sipAccounts.refresh().catch(logError);
    if (signIn.status === 'signed_out') {
      sipAccounts.clear().catch(logError);
      this.endedCalls = [];
      this.publishState();
    }
  }

  private handleNetworkType(networkType: string | null): void {
    // Audio does not pass through our server, so losing only the server leaves a call alone.
    if (networkType === null) return;
    const hasChanged = this.lastNetworkType !== null && this.lastNetworkType !== networkType;
    this.lastNetworkType = networkType;
    for (const machine of this.calls.listAll()) {
      if (hasChanged || machine.call.phase === 'reconnecting') machine.switchNetwork();
    }
  }

  private handleCallEnd(call: EndedCall, wasInProgress: boolean): void {
    const hasSummary = wasInProgress && !['declined', 'signed_out'].includes(call.endReason);
    if (hasSummary) this.endedCalls = [...this.endedCalls, call];
    this.calls.markEnded(call.id);
    if (this.calls.listAll().length === 0) this.audioRoutes.update(DEFAULT_AUDIO_ROUTES);
    this.publishState();
  }

  private async trackRequest(request: Promise<void>): Promise<void> {
    this.pendingRequestCount += 1;
    await request.catch(logError);
    this.pendingRequestCount -= 1;
    this.updateIdleStatus();
  }

  private updateIdleStatus(): void {
    this.isIdle.set(this.calls.listAll().length === 0 && this.pendingRequestCount === 0);
  }

  private publishState(): void {
    const calls = this.calls
      .listAll()
      .map((machine) => machine.call)
      .filter((call) => call.phase !== 'verifying' && call.phase !== 'ended');
    const audioRoutes = this.audioRoutes.routes;
    this.currentState.set({ calls, endedCalls: this.endedCalls, audioRoutes });
    this.updateIdleStatus();
  }
}
