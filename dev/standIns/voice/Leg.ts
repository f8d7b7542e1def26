import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

/** One party's connection to the carrier. */
export abstract class Leg extends EventEmitter {
  readonly id = `CA${randomBytes(16).toString('hex')}`;
  readonly ended: Promise<unknown> = once(this, 'end');
  hasEnded = false;

  constructor(
    readonly from: string,
    readonly to: string,
  ) {
    super();
  }

  end(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.emit('end');
  }

  getWebhookFields(): Record<string, string> {
    return {
      CallSid: this.id,
      From: this.from,
      To: this.to,
      CallStatus: this.hasEnded ? 'completed' : 'in-progress',
    };
  }
}
