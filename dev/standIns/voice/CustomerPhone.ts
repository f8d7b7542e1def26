import type { WebSocket } from 'ws';
import { CustomerLeg } from './CustomerLeg';
import type { CustomerMessage } from './customerProtocol';

/** One open customer's phone page. It takes one call at a time. */
export class CustomerPhone {
  private leg: CustomerLeg | null = null;

  constructor(
    private readonly socket: WebSocket,
    readonly number: string,
    private readonly onDial: (leg: CustomerLeg) => void,
  ) {
    socket.on('close', () => this.leg?.end());
    socket.on('message', (data, isBinary) => {
      if (isBinary) this.leg?.emit('recording', data);
      else this.handleMessage(JSON.parse(data.toString()));
    });
  }

  get isBusy(): boolean {
    return this.leg !== null && !this.leg.hasEnded;
  }

  ring(callerId: string): CustomerLeg {
    this.leg = new CustomerLeg(this.socket, 'received', callerId, this.number);
    return this.leg;
  }

  private handleMessage(message: CustomerMessage): void {
    switch (message.type) {
      case 'dial':
        if (this.isBusy) break;
        this.leg = new CustomerLeg(this.socket, 'placed', this.number, message.number);
        this.onDial(this.leg);
        break;
      case 'accept':
        this.leg?.emit('accept');
        break;
      case 'answer':
        this.leg?.emit('answer', message.sdp);
        break;
      case 'hangUp':
        this.leg?.end();
    }
  }
}
