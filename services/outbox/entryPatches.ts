import type { DocumentWrite } from '@/domain/DocumentTransaction';
import type { DocumentReference } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';
import type { StoreWriter } from '@/services/store/StoreWriter';

/** What an outbox entry changes in one visible row. */
export type Patch = Pick<DocumentWrite, 'collection' | 'id' | 'kind' | 'fields'>;

export async function listPatches(store: StoreReader, clientId: string): Promise<Patch[]> {
  const rows = await store.query<Omit<Patch, 'fields'> & { fields: string }>(
    'SELECT collection, id, kind, fields FROM patches WHERE client_id = ? ORDER BY sequence',
    [clientId],
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) }));
}

/** The new patches apply after every stored one. */
export async function insertPatches(
  store: StoreWriter,
  clientId: string,
  patches: Patch[],
): Promise<void> {
  const rows = patches.map(({ collection, id, kind, fields }) => [collection, id, kind, fields]);
  await store.query(
    `INSERT INTO patches (client_id, collection, id, kind, fields)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`,
    [clientId, JSON.stringify(rows)],
  );
  store.invalidateRows(patches);
}

export async function deletePatches(store: StoreWriter, clientId: string): Promise<void> {
  store.invalidateRows(
    await store.query<DocumentReference>(
      'DELETE FROM patches WHERE client_id = ? RETURNING collection, id',
      [clientId],
    ),
  );
}
