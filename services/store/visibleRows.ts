import type { DocumentWrite } from '@/domain/DocumentTransaction';
import type { StoredDocument } from '@/domain/collections/defineCollection';
import {
  getCollection,
  parseDocument,
  type CollectionName,
  type DocumentReference,
} from '@/domain/documents';
import { groupBy } from '@/domain/groupBy';
import { normalizeSearchText } from '@/domain/search';
import { logError } from '@/services/common/logError';
import type { DocumentCache } from './DocumentCache';
import type { StoreReader } from './StoreReader';

interface Patch extends Pick<DocumentWrite, 'collection' | 'id' | 'kind'> {
  sequence: number;
  fields: string;
}

/** Sets each of the rows to its last server data plus the patches of entries that have not failed. */
export async function rebuildVisibleRows(
  store: StoreReader,
  cache: DocumentCache,
  references: DocumentReference[],
): Promise<void> {
  // The server document acts as a `create` patch that precedes all others.
  const patches = await store.query<Patch>(
    `SELECT 0 AS sequence, collection, server_documents.id, 'create' AS kind, data AS fields
     FROM json_each(?1) CROSS JOIN server_documents
     WHERE collection = value ->> 0 AND server_documents.id = value ->> 1
     UNION ALL
     SELECT patches.sequence, collection, patches.id, kind, fields
     FROM json_each(?1) CROSS JOIN patches CROSS JOIN outbox USING (client_id)
     WHERE collection = value ->> 0 AND patches.id = value ->> 1
       AND outbox.data ->> 'status' != 'failed'`,
    [JSON.stringify(references.map(({ collection, id }) => [collection, id]))],
  );
  patches.sort((left, right) => left.sequence - right.sequence);
  for (const [collection, group] of groupBy(references, (reference) => reference.collection)) {
    const ids = group.map(({ id }) => id);
    const collectionPatches = patches.filter((patch) => patch.collection === collection);
    const documents = applyPatches(collectionPatches).flatMap((stored) =>
      parseOrSkip(collection, stored),
    );
    await replaceRows(store, collection, ids, documents);
    for (const id of ids) cache.delete(collection, id);
    for (const document of documents) cache.set(collection, document);
  }
}

async function replaceRows(
  store: StoreReader,
  collection: CollectionName,
  ids: string[],
  documents: StoredDocument[],
): Promise<void> {
  if (documents.length < ids.length) {
    await store.query(`DELETE FROM ${collection} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
  }
  const rows = documents.map((document) => [
    document.id,
    getSearchText(collection, document),
    document,
  ]);
  await store.query(
    `REPLACE INTO ${collection} (id, search_text, data)
     SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

function applyPatches(patches: Patch[]): StoredDocument[] {
  const documentsById = new Map<string, StoredDocument>();
  for (const { id, kind, fields } of patches) {
    const current = documentsById.get(id);
    const values = JSON.parse(fields);
    if (kind === 'create' && !current && !values.deleted) documentsById.set(id, values);
    if (kind === 'update' && current) documentsById.set(id, { ...current, ...values });
    if (kind === 'delete') documentsById.delete(id);
  }
  return [...documentsById.values()];
}

/** An invalid document stays in `server_documents` but is hidden, so it cannot break a screen. */
function parseOrSkip(collection: CollectionName, stored: StoredDocument): StoredDocument[] {
  try {
    return [parseDocument(collection, stored)];
  } catch (cause) {
    logError(new Error(`${collection}/${stored.id} does not match its schema`, { cause }));
    return [];
  }
}

function getSearchText(collection: CollectionName, document: StoredDocument): string {
  const values = getCollection(collection).getSearchValues?.(document) ?? [];
  return normalizeSearchText(values.join('\n'));
}
