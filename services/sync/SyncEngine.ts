import { getServerTime } from '@/domain/requests/sync';
import { getErrorCode, type ApiClient } from '@/services/api/apiClient';
import type { Account } from '@/services/auth/account';
import { BackoffTimer } from '@/services/common/BackoffTimer';
import { Emitter, type Unsubscribe } from '@/services/common/Emitter';
import type { ServerClock } from '@/services/common/ServerClock';
import type { LocalStore } from '@/services/store/LocalStore';
import { ScopeSubscription } from './ScopeSubscription';
import { SyncStatusTracker } from './SyncStatusTracker';
import { restoreClockOffset, saveClockOffset } from './clockOffset';
import { loadOlderPage, type PagedList } from './olderPages';
import type { RemoteSource, SyncScope } from './remoteSource';
import { listStoredScopes, purgeScope } from './syncCursors';
import { getScopeKey, listReadableScopes } from './syncScopes';

const MAX_RETRY_DELAY_MS = 30_000;

/** After this long the data counts as stale. The subscriptions continue, as they may only be slow. */
export const CONNECT_TIMEOUT_MS = 30_000;

interface SyncDependencies {
  account: Account;
  store: LocalStore;
  remote: RemoteSource;
  api: ApiClient;
  clock: ServerClock;
}

/** Subscribes to every scope that the account may read, and purges those that it loses. */
export class SyncEngine {
  readonly status: SyncStatusTracker;
  /** Emits after the rows of a lost line or chat have been removed. */
  readonly purges = new Emitter<void>();
  private readonly subscriptionsByKey = new Map<string, ScopeSubscription>();
  private readonly retryTimer = new BackoffTimer(MAX_RETRY_DELAY_MS, () => void this.reconnect());
  private connectTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromStore: Unsubscribe | null = null;
  /** The server time at which the current connection started; null while disconnected. */
  private connectedAtMs: number | null = null;
  /** Incremented on disconnect, so that an overtaken `reconnect` call has no effect. */
  private generation = 0;
  private isStopped = false;

  constructor(private readonly dependencies: SyncDependencies) {
    this.status = new SyncStatusTracker(dependencies.store, dependencies.clock);
  }

  /** Resolves once the stored status is restored, without waiting for the network. */
  async start(): Promise<void> {
    const { store, clock } = this.dependencies;
    await restoreClockOffset(store, clock);
    await this.status.restore();
    this.unsubscribeFromStore = store.changes.subscribe((tables) => {
      if (!tables.includes('line_assignments') && !tables.includes('team_chats')) return;
      this.reconcileScopes().catch((error) => this.handleFailure(error));
    });
    void this.reconnect();
  }

  /** Replaces the connection and every subscription. Never rejects; failures show in `status`. */
  async reconnect(): Promise<void> {
    const { api, remote, store, clock } = this.dependencies;
    if (this.isStopped) return;
    // A retry that is still scheduled would replace the new connection while it starts.
    this.retryTimer.cancel();
    this.disconnect();
    this.status.markConnecting();
    const generation = this.generation;
    try {
      const requestedAtMs = Date.now();
      const serverTimeMs = await api.send(getServerTime, null);
      if (generation !== this.generation) return;
      clock.calibrate(serverTimeMs, requestedAtMs);
      saveClockOffset(store, clock);
      await remote.resetConnection();
      if (generation !== this.generation) return;
      this.connectedAtMs = serverTimeMs;
      this.connectTimer = setTimeout(() => this.handleConnectTimeout(), CONNECT_TIMEOUT_MS);
      await this.reconcileScopes();
    } catch (error) {
      if (generation === this.generation) this.handleFailure(error);
    }
  }

  /** Loads one older page of a windowed list, and resolves with whether more remain. */
  loadOlderPage(list: Omit<PagedList, 'orgId'>): Promise<boolean> {
    const { store, remote, account } = this.dependencies;
    return loadOlderPage(store, remote, { ...list, orgId: account.orgId });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromStore?.();
    this.retryTimer.reset();
    this.disconnect();
  }

  private disconnect(): void {
    clearTimeout(this.connectTimer);
    this.generation += 1;
    this.connectedAtMs = null;
    this.replaceSubscriptions([]);
  }

  private async reconcileScopes(): Promise<void> {
    const { store, account } = this.dependencies;
    const lostScopeCount = await store.write(async (writer) => {
      const scopes = await listReadableScopes(writer, account);
      this.replaceSubscriptions(scopes);
      const readableKeys = scopes.map(getScopeKey);
      const storedScopes = await listStoredScopes(writer, account.orgId);
      const lostScopes = storedScopes.filter((scope) => !readableKeys.includes(getScopeKey(scope)));
      for (const scope of lostScopes) await purgeScope(writer, scope);
      return lostScopes.length;
    });
    if (lostScopeCount > 0) {
      this.purges.emit();
      await store.eraseDeletedRows();
    }
    this.updateStatus();
  }

  private replaceSubscriptions(scopes: SyncScope[]): void {
    const { store, remote } = this.dependencies;
    const keys = scopes.map(getScopeKey);
    for (const [key, subscription] of this.subscriptionsByKey) {
      if (keys.includes(key)) continue;
      subscription.stop();
      this.subscriptionsByKey.delete(key);
    }
    const serverTimeMs = this.connectedAtMs;
    if (serverTimeMs === null) return;
    for (const scope of scopes) {
      if (this.subscriptionsByKey.has(getScopeKey(scope))) continue;
      const subscription = new ScopeSubscription({
        scope,
        store,
        remote,
        serverTimeMs,
        onStateChange: () => this.updateStatus(),
      });
      this.subscriptionsByKey.set(getScopeKey(scope), subscription);
    }
  }

  private updateStatus(): void {
    if (this.connectedAtMs === null) return;
    const subscriptions = [...this.subscriptionsByKey.values()];
    const failedSubscription = subscriptions.find(({ state }) => state === 'failed');
    if (failedSubscription) return this.handleFailure(failedSubscription.error);
    if (subscriptions.every(({ state }) => state === 'live')) {
      clearTimeout(this.connectTimer);
      this.retryTimer.reset();
      this.status.markLive();
    }
  }

  private handleConnectTimeout(): void {
    if (this.status.get().state === 'connecting') this.status.markStale('unreachable');
  }

  private handleFailure(error: unknown): void {
    this.status.markStale(getErrorCode(error));
    this.retryTimer.schedule();
  }
}
