import type { LocalStore } from '@/services/store/LocalStore';
import type { StoreReader } from '@/services/store/StoreReader';
import type { PagePosition, RemoteSource, SyncScope } from './remoteSource';
import { getCursor } from './syncCursors';

const OLDER_PAGE_SIZE = 50;

/** A list within a windowed collection, such as one conversation's messages. */
export interface PagedList extends SyncScope {
  filters: Record<string, string>;
}

/** Every document of the list that was created after this position is stored. */
export interface PageBoundary extends PagePosition {
  hasMore: boolean;
}

/** Returns null while the list's scope has not been synced. */
export async function getPageBoundary(
  store: StoreReader,
  list: PagedList,
): Promise<PageBoundary | null> {
  const [boundary] = await store.queryData<PageBoundary>(
    'SELECT data FROM page_boundaries WHERE collection = ? AND scope_id = ? AND filters = ?',
    getListKey(list),
  );
  if (boundary) return boundary;
  const cursor = await getCursor(store, list);
  return cursor && { instantMs: cursor.window_start, id: null, hasMore: true };
}

/** Stores the page before the list's boundary, and resolves with whether older pages remain. */
export async function loadOlderPage(
  store: LocalStore,
  remote: RemoteSource,
  list: PagedList,
): Promise<boolean> {
  const after = await store.read((reader) => getPageBoundary(reader, list));
  if (!after) return true;
  if (!after.hasMore) return false;

  const { documents, hasMore } = await remote.fetchPage(list, {
    order: 'created_descending',
    after,
    filters: list.filters,
    limit: OLDER_PAGE_SIZE,
  });
  const oldest = documents.at(-1);
  const boundary: PageBoundary = oldest
    ? { instantMs: oldest.created_at, id: oldest.id, hasMore }
    : { ...after, hasMore };
  await store.write(async (writer) => {
    const isScopePurged = (await getCursor(writer, list)) === null;
    if (isScopePurged) return;
    await writer.storeServerDocuments(list.collection, documents);
    await writer.query('REPLACE INTO page_boundaries VALUES (?, ?, ?, ?)', [
      ...getListKey(list),
      JSON.stringify(boundary),
    ]);
    writer.changedTables.add('page_boundaries');
  });
  return hasMore;
}

function getListKey(list: PagedList): string[] {
  return [list.collection, list.scopeId, JSON.stringify(list.filters)];
}
