import { DomainError } from '@/domain/errors';
import type { RingStatus } from '@/services/calls/callBackend';
import type { CallEndReason } from '@/services/calls/callState';
import type { Ring } from '@/services/calls/ring';
import type { SignallingEndCause } from '@/services/calls/signalling/signallingClient';
import { BackoffTimer } from '@/services/common/BackoffTimer';
import type { Unsubscribe } from '@/services/common/Emitter';
import { logError } from '@/services/common/logError';
import { CallMachine, type CallContext } from './CallMachine';
import { CONNECT_TIMEOUT_MS, REJECTION_TIMEOUT_MS } from './callTransitions';

const MAX_RETRY_DELAY_MS = 2000;

const END_REASONS: Record<Exclude<RingStatus, 'ringing'>, CallEndReason> = {
  answered: 'answered_elsewhere',
  declined: 'declined_elsewhere',
  ended: 'missed',
};

export class IncomingCall extends CallMachine {
  private readonly accountRetry = new BackoffTimer(MAX_RETRY_DELAY_MS, () => this.loadAccount());
  private readonly tokenRetry = new BackoffTimer(MAX_RETRY_DELAY_MS, () => this.loadToken());
  private stopWatchingRing: Unsubscribe | null = null;
  private ringStatus: RingStatus = 'ringing';
  private isCachedAccountStale = false;
  private isInviteRejected = false;

  constructor(
    context: CallContext,
    readonly ring: Ring,
  ) {
    const { id, documentId, line, party, transferredBy, isTest } = ring;
    super(context, {
      id,
      documentId,
      line,
      party,
      transferredBy,
      isTest,
      direction: 'in',
      phase: 'verifying',
    });
  }

  /** `isDisplayed` is true when native code has already made the phone ring. */
  start(isDisplayed: boolean): void {
    const { ring } = this;
    this.startTimeout(ring.timeoutMs, 'missed');
    // The phone's clock may be wrong, so expiry only defers ringing to the call document.
    const appearsExpired = Date.now() > ring.expiresAtMs;
    if (isDisplayed || ring.isTest || !appearsExpired) this.startRinging(isDisplayed);
    if (ring.isTest || this.hasEnded()) return;

    if (ring.token) this.connection.setToken(ring.token);
    this.loadToken();
    this.loadAccount();
    this.loadCustomerName().catch(logError);
    this.stopWatchingRing = this.context.backend.watchRing(ring, (status) => {
      this.ringStatus = status;
      this.applyRingStatus();
    });
    // `watchRing` may report a final status before it returns.
    if (this.hasEnded()) this.finishSetup();
  }

  receiveDuplicate(ring: Ring, isDisplayed: boolean): void {
    if (ring.token && !this.connection.hasToken) this.connection.setToken(ring.token);
    if (isDisplayed) this.startRinging(true);
  }

  answer(): void {
    if (!this.transition('answer')) return;
    if (this.ring.isTest) {
      this.end('test_answered');
    } else {
      this.startTimeout(CONNECT_TIMEOUT_MS, 'failed');
      this.requestMicrophone().catch((error: unknown) => this.failWithError(error));
    }
  }

  override hangUp(): void {
    if (this.connection.hasSentInvite) super.hangUp();
    else this.decline('declined');
  }

  protected finishSetup(): void {
    this.stopWatchingRing?.();
    this.stopWatchingRing = null;
    this.accountRetry.reset();
    this.tokenRetry.reset();
  }

  protected handleInviteFailure(cause: SignallingEndCause): void {
    if (cause === 'failed') {
      this.end('failed');
      return;
    }
    if (cause === 'unauthorized' && !this.isCachedAccountStale) {
      // The carrier refused the password before it ran the webhook, so the token is unused.
      this.isCachedAccountStale = true;
      this.connection.discardSession();
      this.loadAccount();
    } else {
      this.isInviteRejected = true;
      this.startTimeout(REJECTION_TIMEOUT_MS, 'failed');
    }
    this.applyRingStatus();
  }

  private hasEnded(): boolean {
    return this.call.phase === 'ended';
  }

  private startRinging(isDisplayed: boolean): void {
    if (!this.transition('ring')) return;
    const { ui } = this.context.devices;
    if (isDisplayed) ui.updateCall(this.call);
    else ui.showIncomingCall(this.call);
  }

  private applyRingStatus(): void {
    if (this.ringStatus === 'ringing') {
      this.startRinging(false);
      return;
    }
    // While this phone's INVITE is pending, only its response says who won the call.
    const isInvitePending = this.connection.hasSentInvite && !this.isInviteRejected;
    if (this.ringStatus === 'ended' || !isInvitePending) this.end(END_REASONS[this.ringStatus]);
  }

  private decline(endReason: CallEndReason): void {
    if (this.hasEnded()) return;
    if (!this.ring.isTest) this.context.trackRequest(this.context.backend.declineRing(this.ring));
    this.end(endReason);
  }

  private async requestMicrophone(): Promise<void> {
    const permission = await this.context.devices.microphone.requestPermission();
    if (permission === 'granted') this.startAudio();
    else this.decline('microphone_denied');
  }

  private loadToken(): void {
    if (this.connection.hasToken) return;
    this.context.backend
      .fetchRingToken(this.ring)
      .then((token) => this.connection.setToken(token))
      .catch((error: unknown) => this.scheduleRetry(this.tokenRetry, error));
  }

  private loadAccount(): void {
    const { sipAccounts } = this.context;
    (this.isCachedAccountStale ? sipAccounts.refresh() : sipAccounts.load())
      .then((account) => {
        if (account) this.connection.prepare({ account, number: this.ring.line.number });
      })
      .catch((error: unknown) => this.scheduleRetry(this.accountRetry, error));
  }

  private scheduleRetry(timer: BackoffTimer, error: unknown): void {
    if (this.hasEnded()) return;
    logError(error);
    if (!(error instanceof DomainError)) timer.schedule();
  }

  private async loadCustomerName(): Promise<void> {
    const { party } = this.ring;
    const displayName = await this.context.backend.findCustomerName(party);
    if (displayName && displayName !== party.displayName) {
      this.update({ party: { ...party, displayName } });
    }
  }
}
