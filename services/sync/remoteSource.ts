import type { StoredDocument } from '@/domain/collections/defineCollection';
import type { CollectionName } from '@/domain/documents';
import type { Unsubscribe } from '@/services/common/Emitter';

/** The part of a collection that belongs to one organisation, line, chat or user. */
export interface SyncScope {
  collection: CollectionName;
  orgId: string;
  /** The id of the organisation, line, chat or user, as the collection's scope requires. */
  scopeId: string;
}

/** A position in a list ordered by an instant, then by id. */
export interface PagePosition {
  instantMs: number;
  id: string | null;
}

export interface PageRequest {
  order: 'updated_ascending' | 'created_descending';
  after: PagePosition;
  filters?: Record<string, string>;
  limit: number;
}

export interface SnapshotObserver {
  /** Receives only data that the server has confirmed, never cached data. */
  onDocuments(documents: StoredDocument[]): void;
  onError(error: unknown): void;
}

export interface RemoteSource {
  /** Rejects when the server is unreachable. */
  fetchPage(
    scope: SyncScope,
    request: PageRequest,
  ): Promise<{ documents: StoredDocument[]; hasMore: boolean }>;
  /** Reports the documents updated after `sinceMs`, then each change. A lost connection is an error. */
  watchChanges(scope: SyncScope, sinceMs: number, observer: SnapshotObserver): Unsubscribe;
  /** Reports the whole scope, again after each change. */
  watchAll(scope: SyncScope, observer: SnapshotObserver): Unsubscribe;
  /** Replaces a connection that may have died silently. */
  resetConnection(): Promise<void>;
}
