import { once } from 'node:events';
import type { WebSocket } from 'ws';
import type { CarrierMessage, CustomerStatus } from './customerProtocol';
import { Leg } from './Leg';

/** A call on the customer's phone page. `CustomerPhone` emits that page's messages on it. */
export class CustomerLeg extends Leg {
  /** Set by the REST API. The leg then outlives its bridge, and continues at this URL. */
  redirectUrl: string | null = null;

  constructor(
    private readonly socket: WebSocket,
    private readonly direction: 'placed' | 'received',
    from: string,
    to: string,
  ) {
    super(from, to);
    this.showStatus(direction === 'placed' ? 'calling' : 'incoming');
    this.once('end', () => this.showStatus('idle'));
  }

  showStatus(status: CustomerStatus): void {
    if (this.hasEnded && status !== 'idle') return;
    this.send({
      type: 'status',
      status,
      peerNumber: this.direction === 'placed' ? this.to : this.from,
    });
  }

  send(message: CarrierMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Resolves with the page's SDP answer, or null if the leg ends first. */
  negotiate(bridgeId: string, sdp: string): Promise<string | null> {
    this.send({ type: 'offer', bridgeId, sdp });
    return this.waitForEvent('answer');
  }

  /** Resolves with a WAV file, or null if the caller hangs up without one. */
  record(): Promise<Buffer | null> {
    this.showStatus('recording');
    return this.waitForEvent('recording');
  }

  private waitForEvent<Value>(name: string): Promise<Value | null> {
    return Promise.race([once(this, name).then(([value]) => value), this.ended.then(() => null)]);
  }
}
