import { ObservableValue } from '@/services/common/ObservableValue';
import type { Clock } from '@/services/common/ServerClock';
import { logError } from '@/services/common/logError';
import type { LocalStore } from '@/services/store/LocalStore';

const LAST_SYNCED_AT_KEY = 'last_synced_at';

export interface SyncStatus {
  state: 'connecting' | 'live' | 'stale';
  /** Why the data is stale. */
  errorCode: string | null;
  /** When the stored data was last known to be current; null until the first sync finishes. */
  lastSyncedAtMs: number | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  state: 'connecting',
  errorCode: null,
  lastSyncedAtMs: null,
};

/** Holds the sync status, and keeps the time of the last sync across restarts. */
export class SyncStatusTracker extends ObservableValue<SyncStatus> {
  constructor(
    private readonly store: LocalStore,
    private readonly clock: Clock,
  ) {
    super(INITIAL_SYNC_STATUS);
  }

  async restore(): Promise<void> {
    const lastSyncedAtMs = await this.store.read((reader) =>
      reader.getLocalValue<number>(LAST_SYNCED_AT_KEY),
    );
    this.set({ ...this.get(), lastSyncedAtMs });
  }

  markLive(): void {
    if (this.get().state === 'live') return;
    this.set({ state: 'live', errorCode: null, lastSyncedAtMs: this.saveSyncTime() });
  }

  markStale(errorCode: string): void {
    const { state, lastSyncedAtMs } = this.get();
    this.set({
      state: 'stale',
      errorCode,
      lastSyncedAtMs: state === 'live' ? this.saveSyncTime() : lastSyncedAtMs,
    });
  }

  /** Stale data stays marked as stale until every scope is live again. */
  markConnecting(): void {
    if (this.get().state !== 'live') return;
    this.set({ state: 'connecting', errorCode: null, lastSyncedAtMs: this.saveSyncTime() });
  }

  private saveSyncTime(): number {
    const nowMs = this.clock.getNowMs();
    this.store.write((writer) => writer.setLocalValue(LAST_SYNCED_AT_KEY, nowMs)).catch(logError);
    return nowMs;
  }
}
