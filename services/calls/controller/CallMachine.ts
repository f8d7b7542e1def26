import type { CallBackend } from '@/services/calls/callBackend';
import type { CallDevices } from '@/services/calls/callDevices';
import {
  isCallInProgress,
  type CallEndReason,
  type EndedCall,
  type HoldReason,
  type PhoneCall,
} from '@/services/calls/callState';
import type {
  SignallingEndCause,
  SignallingEvent,
} from '@/services/calls/signalling/signallingClient';
import type { Unsubscribe } from '@/services/common/Emitter';
import { logError } from '@/services/common/logError';
import type { Observable } from '@/services/common/ObservableValue';
import { CallConnection } from './CallConnection';
import {
  CALL_TRANSITIONS,
  INVITE_TIMEOUT_MS,
  RECONNECT_TIMEOUT_MS,
  type CallTrigger,
} from './callTransitions';
import type { SipAccountCache } from './SipAccountCache';

export interface CallContext {
  devices: CallDevices;
  backend: CallBackend;
  sipAccounts: SipAccountCache;
  isAudioSessionActive: Observable<boolean>;
  onChange(): void;
  onEnd(call: EndedCall, wasInProgress: boolean): void;
  /** Keeps the controller from being idle until `request` settles. */
  trackRequest(request: Promise<void>): void;
}

type InitialCall = Omit<PhoneCall, 'isMuted' | 'holdReason' | 'startedAtMs' | 'connectedAtMs'>;

/** Runs one call through `CALL_TRANSITIONS`. The subclasses add how each direction is set up. */
export abstract class CallMachine {
  protected readonly connection: CallConnection;
  private currentCall: PhoneCall;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopWatchingAudioSession: Unsubscribe | null = null;

  constructor(
    protected readonly context: CallContext,
    initialCall: InitialCall,
  ) {
    this.currentCall = {
      ...initialCall,
      isMuted: false,
      holdReason: null,
      startedAtMs: Date.now(),
      connectedAtMs: null,
    };
    this.connection = new CallConnection(context.devices, (event) => this.handleSignalling(event));
  }

  get call(): PhoneCall {
    return this.currentCall;
  }

  hangUp(): void {
    this.end('local_hangup');
  }

  setMuted(isMuted: boolean): void {
    if (!isCallInProgress(this.call)) return;
    this.connection.setMuted(isMuted);
    this.update({ isMuted });
  }

  setHoldReason(holdReason: HoldReason | null): void {
    if (!isCallInProgress(this.call)) return;
    this.connection.setHeld(holdReason !== null);
    this.update({ holdReason });
  }

  sendDigits(digits: string): void {
    if (this.call.phase === 'active') this.connection.sendDigits(digits);
  }

  switchNetwork(): void {
    this.connection.switchNetwork();
  }

  end(endReason: CallEndReason, errorCode: string | null = null): void {
    const wasInProgress = isCallInProgress(this.call);
    if (!this.transition('end')) return;
    clearTimeout(this.timer);
    this.stopWatchingAudioSession?.();
    this.finishSetup();
    this.connection.close();
    this.context.devices.ui.endCall(this.call.id, endReason);

    const { connectedAtMs } = this.call;
    const durationMs = connectedAtMs === null ? 0 : Math.max(0, Date.now() - connectedAtMs);
    const durationSeconds = Math.floor(durationMs / 1000);
    const endedCall = { ...this.call, endReason, errorCode, durationSeconds };
    if (endReason === 'failed') {
      this.context.trackRequest(this.context.backend.reportFailedCall(endedCall));
    }
    this.context.onEnd(endedCall, wasInProgress);
  }

  /** Stops whatever runs only until the call connects or ends. May be called twice. */
  protected abstract finishSetup(): void;

  protected abstract handleInviteFailure(cause: SignallingEndCause): void;

  /** Returns false, and changes nothing, if the current phase does not accept `trigger`. */
  protected transition(trigger: CallTrigger, changes: Partial<PhoneCall> = {}): boolean {
    const phase = CALL_TRANSITIONS[this.call.phase][trigger];
    if (phase) this.update({ ...changes, phase });
    return phase !== undefined;
  }

  protected update(changes: Partial<PhoneCall>): void {
    const wasShown = this.call.phase !== 'verifying';
    this.currentCall = { ...this.call, ...changes };
    if (this.call.phase === 'ended') return;
    if (wasShown) this.context.devices.ui.updateCall(this.call);
    this.context.onChange();
  }

  /** Replaces the running timeout. Every phase except `active` has one. */
  protected startTimeout(timeoutMs: number, endReason: CallEndReason): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.end(endReason), timeoutMs);
  }

  protected failWithError(error: unknown): void {
    logError(error);
    this.end('failed');
  }

  /** Opens the microphone as soon as the operating system has activated the audio session. */
  protected startAudio(): void {
    const { devices, isAudioSessionActive } = this.context;
    this.stopWatchingAudioSession?.();
    if (this.call.phase === 'ended') return;
    if (!isAudioSessionActive.get()) {
      this.stopWatchingAudioSession = isAudioSessionActive.subscribe(() => this.startAudio());
      return;
    }
    devices.ui.enableBackgroundAudio();
    this.connection.openMicrophone().catch((error: unknown) => this.failWithError(error));
  }

  protected handleSignalling(event: SignallingEvent): void {
    switch (event.type) {
      case 'inviteSent':
        this.startTimeout(INVITE_TIMEOUT_MS, 'failed');
        break;
      case 'connected':
        if (!this.transition('connect', { connectedAtMs: Date.now() })) break;
        clearTimeout(this.timer);
        this.finishSetup();
        break;
      case 'interrupted':
        if (this.transition('interrupt'))
          this.startTimeout(RECONNECT_TIMEOUT_MS, 'connection_lost');
        break;
      case 'recovered':
        if (this.transition('recover')) clearTimeout(this.timer);
        break;
      case 'ended':
        if (this.call.connectedAtMs === null) this.handleInviteFailure(event.cause);
        else this.end(event.cause === 'remote_hangup' ? 'remote_hangup' : 'connection_lost');
        break;
    }
  }
}
