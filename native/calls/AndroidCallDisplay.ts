import type { AndroidCallsModule, DisplayedCall } from '@/modules/porchline-calls';
import { isCallInProgress, type AudioRoute, type PhoneCall } from '@/services/calls/callState';
import { logError } from '@/services/common/logError';
import { ObservableValue } from '@/services/common/ObservableValue';

export interface TelecomCall {
  call: PhoneCall;
  /** Telecom creates its connection asynchronously, and callkeep ignores the call until then. */
  hasConnection: boolean;
  /** The member pressed a volume key while it rang. */
  isSilenced: boolean;
}

function getDisplayedStatus({ phase, holdReason }: PhoneCall): DisplayedCall['status'] {
  if (holdReason !== null) return 'held';
  return phase === 'verifying' || phase === 'ended' ? 'connecting' : phase;
}

/** Mirrors the calls to the notifications, the lock-screen activity and the proximity sensor. */
export class AndroidCallDisplay {
  readonly hasCallInProgress = new ObservableValue(false);
  private readonly entries = new Map<string, TelecomCall>();
  private audioRoute: AudioRoute = 'earpiece';

  constructor(private readonly callsModule: AndroidCallsModule) {}

  getEntry(callId: string): TelecomCall | undefined {
    return this.entries.get(callId);
  }

  addCall(call: PhoneCall): void {
    this.entries.set(call.id, { call, hasConnection: false, isSilenced: false });
    this.renderCalls();
  }

  updateEntry(callId: string, changes: Partial<TelecomCall>): void {
    const entry = this.entries.get(callId);
    if (!entry) return;
    this.entries.set(callId, { ...entry, ...changes });
    this.renderCalls();
  }

  removeCall(callId: string): void {
    if (this.entries.delete(callId)) this.renderCalls();
  }

  setAudioRoute(route: AudioRoute): void {
    this.audioRoute = route;
    this.renderCalls();
  }

  private renderCalls(): void {
    const entries = [...this.entries.values()];
    const hasCallInProgress = entries.some(({ call }) => isCallInProgress(call));
    const displayedCalls = entries
      .filter(({ call, hasConnection }) => hasConnection || isCallInProgress(call))
      .map(({ call, isSilenced }) => ({
        id: call.id,
        name: call.party.displayName,
        line: call.line.label,
        status: getDisplayedStatus(call),
        isSilent: isSilenced || hasCallInProgress,
        isMuted: call.isMuted,
        isSpeakerOn: this.audioRoute === 'speaker',
        connectedAtMs: call.connectedAtMs,
      }));
    const isAtEar = hasCallInProgress && this.audioRoute === 'earpiece';
    this.callsModule.setCalls(displayedCalls).catch(logError);
    this.callsModule.setProximitySensorEnabled(isAtEar).catch(logError);
    this.hasCallInProgress.set(hasCallInProgress);
  }
}
