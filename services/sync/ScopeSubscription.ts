import type { StoredDocument } from '@/domain/collections/defineCollection';
import { getCollection } from '@/domain/documents';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import type { Unsubscribe } from '@/services/common/Emitter';
import { SerialQueue } from '@/services/common/SerialQueue';
import type { LocalStore } from '@/services/store/LocalStore';
import type { StoreWriter } from '@/services/store/StoreWriter';
import type { PagePosition, RemoteSource, SnapshotObserver, SyncScope } from './remoteSource';
import { getCursor, setCursor, type SyncCursor } from './syncCursors';

const SYNC_WINDOW_MS = 30 * DAY_MS;
const PAGE_SIZE = 500;
const MAX_BATCHED_DOCUMENT_COUNT = 20;
/** `updated_at` is set before the commit, so a document can appear behind the cursor. */
const CURSOR_OVERLAP_MS = MINUTE_MS;

interface ScopeSubscriptionOptions {
  scope: SyncScope;
  store: LocalStore;
  remote: RemoteSource;
  /** A server time obtained before subscribing. */
  serverTimeMs: number;
  onStateChange(): void;
}

/** Keeps one scope's local rows equal to the server's, until it is stopped or fails. */
export class ScopeSubscription {
  state: 'connecting' | 'live' | 'failed' | 'stopped' = 'connecting';
  error: unknown = null;
  private unsubscribe: Unsubscribe | null = null;
  private readonly snapshots = new SerialQueue();

  constructor(private readonly options: ScopeSubscriptionOptions) {
    if (getCollection(options.scope.collection).scope === 'members') this.watchAll();
    else this.watchChanges().catch((error) => this.fail(error));
  }

  stop(): void {
    this.state = 'stopped';
    this.unsubscribe?.();
  }

  private isActive(): boolean {
    return this.state === 'connecting' || this.state === 'live';
  }

  /** A former member cannot read a tombstone, so each snapshot replaces the whole set. */
  private watchAll(): void {
    const { scope, remote } = this.options;
    const observer = this.createObserver(async (writer, documents) => {
      const ids = JSON.stringify(documents.map((document) => document.id));
      await writer.deleteServerDocuments(
        scope.collection,
        'id NOT IN (SELECT value FROM json_each(?))',
        ids,
      );
      await writer.storeServerDocuments(scope.collection, documents);
    });
    this.unsubscribe = remote.watchAll(scope, observer);
  }

  private async watchChanges(): Promise<void> {
    const { scope, store, remote, serverTimeMs } = this.options;
    const storedCursor = await store.read((reader) => getCursor(reader, scope));
    const cursor = storedCursor?.is_loaded ? storedCursor : await this.loadPages(storedCursor);
    if (!this.isActive()) return;

    let latestMs = Math.max(cursor.updated_at, serverTimeMs);
    const observer = this.createObserver(async (writer, documents) => {
      for (const document of documents) latestMs = Math.max(latestMs, document.updated_at);
      await writer.storeServerDocuments(scope.collection, documents);
      await setCursor(writer, scope, { ...cursor, updated_at: latestMs });
    });
    const sinceMs = Math.min(cursor.updated_at, serverTimeMs) - CURSOR_OVERLAP_MS;
    this.unsubscribe = remote.watchChanges(scope, sinceMs, observer);
  }

  /** Runs the first sync, or resumes it from `storedCursor`. */
  private async loadPages(storedCursor: SyncCursor | null): Promise<SyncCursor> {
    const { scope, remote, serverTimeMs } = this.options;
    const windowStart = getCollection(scope.collection).isWindowed
      ? serverTimeMs - SYNC_WINDOW_MS
      : 0;
    let cursor = storedCursor ?? {
      updated_at: windowStart,
      window_start: windowStart,
      is_loaded: false,
    };
    let after: PagePosition = { instantMs: cursor.updated_at - CURSOR_OVERLAP_MS, id: null };

    while (!cursor.is_loaded && this.isActive()) {
      const { documents, hasMore } = await remote.fetchPage(scope, {
        order: 'updated_ascending',
        after,
        limit: PAGE_SIZE,
      });
      const lastDocument = documents.at(-1);
      if (lastDocument) after = { instantMs: lastDocument.updated_at, id: lastDocument.id };
      cursor = {
        ...cursor,
        updated_at: hasMore ? after.instantMs : serverTimeMs,
        is_loaded: !hasMore,
      };
      await this.writeWhileActive(documents.length, async (writer) => {
        await writer.storeServerDocuments(scope.collection, documents);
        await setCursor(writer, scope, cursor);
      });
    }
    return cursor;
  }

  private createObserver(
    storeSnapshot: (writer: StoreWriter, documents: StoredDocument[]) => Promise<void>,
  ): SnapshotObserver {
    // After a failed write, later snapshots are dropped: they would move the cursor past the gap.
    const processSnapshot = async (documents: StoredDocument[]): Promise<void> => {
      try {
        await this.writeWhileActive(documents.length, (writer) => storeSnapshot(writer, documents));
      } catch (error) {
        return this.fail(error);
      }
      if (this.state !== 'connecting') return;
      this.state = 'live';
      this.options.onStateChange();
    };
    return {
      onDocuments: (documents) => void this.snapshots.run(() => processSnapshot(documents)),
      onError: (error) => this.fail(error),
    };
  }

  /** Checks inside the transaction, so a queued write cannot restore the rows of a purged scope. */
  private writeWhileActive(
    documentCount: number,
    work: (writer: StoreWriter) => Promise<void>,
  ): Promise<void> {
    const { store } = this.options;
    const runIfActive = async (writer: StoreWriter): Promise<void> => {
      if (this.isActive()) await work(writer);
    };
    // Every scope connects at once, and screens must not wait behind all of their pages.
    if (documentCount > MAX_BATCHED_DOCUMENT_COUNT) return store.writeInBackground(runIfActive);
    // One server transaction reaches several listeners at once.
    return store.writeInBatch(runIfActive);
  }

  private fail(error: unknown): void {
    if (!this.isActive()) return;
    this.unsubscribe?.();
    this.state = 'failed';
    this.error = error;
    this.options.onStateChange();
  }
}
