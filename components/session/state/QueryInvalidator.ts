import type { Unsubscribe } from '@/services/common/Emitter';

/** How long the store must go without a write before the queries of unfocused screens run again. */
export const IDLE_INTERVAL_MS = 750;

export interface QuerySubscriber {
  queryName: string;
  isFocused(): boolean;
}

/**
 * Decides when a stale query runs again. One that only unfocused screens use waits until one of them
 * is focused or the store is idle, so it never delays the screen that the user is working on.
 */
export class QueryInvalidator {
  private readonly subscribers = new Set<QuerySubscriber>();
  private readonly staleNames = new Set<string>();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly invalidateQueries: (queryNames: string[]) => void) {}

  addSubscriber(subscriber: QuerySubscriber): Unsubscribe {
    this.subscribers.add(subscriber);
    this.flushUrgentQueries();
    return () => void this.subscribers.delete(subscriber);
  }

  markStale(queryNames: string[]): void {
    for (const name of queryNames) this.staleNames.add(name);
    this.flushUrgentQueries();
    clearTimeout(this.idleTimer);
    if (this.staleNames.size === 0) return;
    this.idleTimer = setTimeout(() => this.flushQueries([...this.staleNames]), IDLE_INTERVAL_MS);
  }

  /** Call it whenever a screen gains focus. */
  flushUrgentQueries(): void {
    this.flushQueries([...this.staleNames].filter((name) => this.isUrgent(name)));
  }

  /** Invalidating a query without subscribers only removes its cached result. */
  private isUrgent(queryName: string): boolean {
    const subscribers = [...this.subscribers].filter((entry) => entry.queryName === queryName);
    return subscribers.length === 0 || subscribers.some((entry) => entry.isFocused());
  }

  private flushQueries(queryNames: string[]): void {
    if (queryNames.length === 0) return;
    for (const name of queryNames) this.staleNames.delete(name);
    this.invalidateQueries(queryNames);
  }
}
