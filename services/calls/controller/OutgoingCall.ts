import { DomainError } from '@/domain/errors';
import type { CallLine, CallParty } from '@/services/calls/callState';
import type {
  SignallingEndCause,
  SignallingEvent,
} from '@/services/calls/signalling/signallingClient';
import { CallMachine, type CallContext } from './CallMachine';
import { CONNECT_TIMEOUT_MS, DIAL_TIMEOUT_MS } from './callTransitions';

export interface CallDestination {
  /** The line whose number the customer sees. */
  line: CallLine;
  /** `number` is E.164. */
  party: CallParty & { number: string };
}

export class OutgoingCall extends CallMachine {
  constructor(
    context: CallContext,
    id: string,
    private readonly destination: CallDestination,
  ) {
    super(context, {
      ...destination,
      id,
      documentId: id,
      direction: 'out',
      phase: 'connecting',
      transferredBy: null,
      isTest: false,
    });
  }

  start(): void {
    this.startTimeout(CONNECT_TIMEOUT_MS, 'failed');
    this.context.devices.ui.startOutgoingCall(this.call);
    this.context.onChange();
    this.startAudio();
    this.requestAuthorization().catch((error: unknown) => {
      if (error instanceof DomainError) this.end('refused', error.code);
      else this.failWithError(error);
    });
  }

  protected finishSetup(): void {
    this.context.devices.ui.setRingbackPlaying(false);
  }

  protected handleInviteFailure(cause: SignallingEndCause): void {
    if (cause === 'busy') this.end('busy');
    else if (cause === 'rejected' && this.call.phase === 'dialing') this.end('unanswered');
    else this.end('failed');
  }

  protected override handleSignalling(event: SignallingEvent): void {
    if (event.type !== 'remoteRinging') {
      super.handleSignalling(event);
      return;
    }
    if (this.transition('remoteRing')) this.startTimeout(DIAL_TIMEOUT_MS, 'unanswered');
    if (this.call.phase === 'dialing') {
      this.context.devices.ui.setRingbackPlaying(!event.hasEarlyMedia);
    }
  }

  private async requestAuthorization(): Promise<void> {
    const { line, party } = this.destination;
    const { token, account } = await this.context.backend.startOutgoingCall({
      documentId: this.call.documentId,
      lineId: line.id,
      number: party.number,
      customerId: party.customerId,
    });
    this.connection.setToken(token);
    this.connection.prepare({ account, number: party.number });
  }
}
