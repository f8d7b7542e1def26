import type { Socket } from 'jssip';
import type { RTCSession } from 'jssip/lib/RTCSession';

const RETRY_DELAY_MS = 200;

/** SIP allows one re-INVITE at a time, so this sends hold changes and ICE restarts in turn. */
export class ReinviteScheduler {
  private shouldHold = false;
  private needsIceRestart = false;
  private isReinvitePending = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: RTCSession,
    private readonly socket: Socket,
    private readonly onIceRestarted: () => void,
  ) {}

  requestHold(shouldHold: boolean): void {
    this.shouldHold = shouldHold;
    this.sendNextReinvite();
  }

  requestIceRestart(): void {
    this.needsIceRestart = true;
    this.sendNextReinvite();
  }

  sendNextReinvite(): void {
    const { session } = this;
    clearTimeout(this.retryTimer);
    // JsSIP ends the call if a request is sent while the socket is closed.
    if (this.isReinvitePending || !session.isEstablished() || !this.socket.isConnected()) return;
    if (!this.needsIceRestart && this.shouldHold === session.isOnHold().local) return;
    if (!session.isReadyToReOffer()) {
      this.retryTimer = setTimeout(() => this.sendNextReinvite(), RETRY_DELAY_MS);
      return;
    }

    const isIceRestart = this.needsIceRestart;
    const handleCompletion = (): void => {
      this.isReinvitePending = false;
      if (isIceRestart) this.onIceRestarted();
      this.sendNextReinvite();
    };
    this.isReinvitePending = true;
    this.needsIceRestart = false;
    if (isIceRestart) {
      session.renegotiate({ rtcOfferConstraints: { iceRestart: true } }, handleCompletion);
    } else if (this.shouldHold) {
      session.hold({}, handleCompletion);
    } else {
      session.unhold({}, handleCompletion);
    }
  }
}
