import { SCOPE_FIELDS } from '@/domain/collections/defineCollection';
import { getCollection } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';
import type { StoreWriter } from '@/services/store/StoreWriter';
import type { SyncScope } from './remoteSource';

export interface SyncCursor {
  /** Every change up to this server time is stored. */
  updated_at: number;
  /** Documents older than this were left out of the first sync; 0 when none were. */
  window_start: number;
  /** The first sync has finished. */
  is_loaded: boolean;
}

export async function getCursor(store: StoreReader, scope: SyncScope): Promise<SyncCursor | null> {
  const [cursor] = await store.queryData<SyncCursor>(
    'SELECT data FROM sync_cursors WHERE collection = ? AND scope_id = ?',
    [scope.collection, scope.scopeId],
  );
  return cursor ?? null;
}

export async function setCursor(
  store: StoreWriter,
  scope: SyncScope,
  cursor: SyncCursor,
): Promise<void> {
  await store.query('REPLACE INTO sync_cursors VALUES (?, ?, ?)', [
    scope.collection,
    scope.scopeId,
    JSON.stringify(cursor),
  ]);
}

export function listStoredScopes(store: StoreReader, orgId: string): Promise<SyncScope[]> {
  return store.query('SELECT collection, ? AS orgId, scope_id AS scopeId FROM sync_cursors', [
    orgId,
  ]);
}

/** Removes the documents, cursor and page boundaries of a scope that the user has lost. */
export async function purgeScope(
  store: StoreWriter,
  { collection, scopeId }: SyncScope,
): Promise<void> {
  const scopeField = SCOPE_FIELDS[getCollection(collection).scope];
  await store.deleteServerDocuments(collection, `data ->> '${scopeField}' = ?`, scopeId);
  for (const table of ['sync_cursors', 'page_boundaries']) {
    await store.query(`DELETE FROM ${table} WHERE collection = ? AND scope_id = ?`, [
      collection,
      scopeId,
    ]);
  }
}
