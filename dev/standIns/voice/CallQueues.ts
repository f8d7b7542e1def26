import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CustomerLeg } from './CustomerLeg';
import type { SipLeg } from './SipLeg';

/** `<Enqueue>` and `<Dial><Queue>`, for queues that hold one caller. */
export class CallQueues {
  private readonly callersByName = new Map<string, CustomerLeg>();
  private readonly arrivals = new EventEmitter();

  /** Resolves with the `QueueResult`, which for a bridged caller is when the bridge ends. */
  async enqueue(
    name: string,
    caller: CustomerLeg,
    waitUntilLeave: (signal: AbortSignal) => Promise<void>,
  ): Promise<string> {
    const waiting = new AbortController();
    this.callersByName.set(name, caller);
    this.arrivals.emit(name);
    const outcome = await Promise.race([
      once(caller, 'dequeue', { signal: waiting.signal }).then(([member]): SipLeg => member),
      waitUntilLeave(waiting.signal).then(() => 'leave'),
      caller.ended.then(() => 'hangup'),
    ]).finally(() => {
      waiting.abort();
      this.callersByName.delete(name);
    });
    if (typeof outcome === 'string') return outcome;
    await outcome.bridge(caller);
    return 'bridged';
  }

  /** Resolves when the bridge ends, or after `timeoutMs` if no caller arrives. */
  async dequeue(name: string, member: SipLeg, timeoutMs: number): Promise<void> {
    if (!this.callersByName.has(name)) {
      await Promise.race([
        once(this.arrivals, name),
        member.ended,
        sleep(timeoutMs, null, { ref: false }),
      ]);
    }
    const caller = this.callersByName.get(name);
    if (!caller || member.hasEnded) return;
    caller.emit('dequeue', member);
    await Promise.race([member.ended, caller.ended]);
  }
}
