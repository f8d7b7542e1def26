import type { DocumentMetadata } from '@/domain/collections/defineCollection';
import type { CollectionName } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';

/** Tells a deleted document from one that has not been synced yet, for which it returns null. */
export async function getTombstone(
  store: StoreReader,
  collection: CollectionName,
  id: string,
): Promise<DocumentMetadata | null> {
  const [tombstone] = await store.queryData<DocumentMetadata>(
    `SELECT data FROM server_documents WHERE collection = ? AND id = ? AND data ->> 'deleted'`,
    [collection, id],
  );
  return tombstone ?? null;
}
