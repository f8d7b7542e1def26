import type { Unsubscribe } from '@/services/common/Emitter';

/** How long the store must go without a write before the queries of hidden tabs run again. */
export const IDLE_INTERVAL_MS = 3000;
/** They then run one at a time, so that a tap waits for at most one of them and its render. */
const IDLE_STEP_MS = 100;

interface QuerySubscriber {
  queryKey: string;
  isHidden(): boolean;
}

/**
 * Decides when a stale query runs again. One that only hidden tabs use waits until one of them is
 * shown or the store is idle, so it never delays the screen that the user is working on.
 */
export class QueryInvalidator {
  private readonly subscribers = new Set<QuerySubscriber>();
  private readonly staleKeys = new Set<string>();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly invalidateQueries: (queryKeys: string[]) => void) {}

  addSubscriber(subscriber: QuerySubscriber): Unsubscribe {
    this.subscribers.add(subscriber);
    this.flushNonDeferrableQueries();
    return () => void this.subscribers.delete(subscriber);
  }

  markStale(queryKeys: string[]): void {
    for (const key of queryKeys) this.staleKeys.add(key);
    this.flushNonDeferrableQueries();
    this.scheduleIdleFlush(IDLE_INTERVAL_MS);
  }

  flushAllQueries(): void {
    this.flushQueries([...this.staleKeys]);
  }

  /** Call it whenever a tab is shown. */
  flushNonDeferrableQueries(): void {
    this.flushQueries([...this.staleKeys].filter((key) => !this.isDeferrable(key)));
  }

  private scheduleIdleFlush(delayMs: number): void {
    clearTimeout(this.idleTimer);
    if (this.staleKeys.size === 0) return;
    this.idleTimer = setTimeout(() => {
      this.flushQueries([...this.staleKeys].slice(0, 1));
      this.scheduleIdleFlush(IDLE_STEP_MS);
    }, delayMs);
  }

  /** Invalidating a query without subscribers only removes its cached result. */
  private isDeferrable(queryKey: string): boolean {
    const subscribers = [...this.subscribers].filter((entry) => entry.queryKey === queryKey);
    return subscribers.length > 0 && subscribers.every((entry) => entry.isHidden());
  }

  private flushQueries(queryKeys: string[]): void {
    if (queryKeys.length === 0) return;
    for (const key of queryKeys) this.staleKeys.delete(key);
    this.invalidateQueries(queryKeys);
  }
}
