import type { DocumentWrite } from '@/domain/DocumentTransaction';
import type { Attachment } from '@/domain/collections/media';
import { getCommand } from '@/domain/commands/registry';
import type { DocumentReference } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';
import type { StoreWriter } from '@/services/store/StoreWriter';

/** A command that the server has not acknowledged. Stored as JSON, so a change needs a migration. */
export interface OutboxEntry {
  client_id: string;
  name: string;
  input: unknown;
  status: 'pending' | 'needs_confirmation' | 'failed';
  /** Failed attempts against a reachable server. */
  attempt_count: number;
  error_code: string | null;
  created_at: number;
  /** When the user last asked for the entry to be sent. */
  confirmed_at: number;
  needs_upload: boolean;
  accessed_paths: string[];
  written_paths: string[];
  created_paths: string[];
}

/** Returns every entry in creation order. */
export function listEntries(store: StoreReader): Promise<OutboxEntry[]> {
  return store.queryData('SELECT data FROM outbox ORDER BY sequence');
}

export async function getEntry(store: StoreReader, clientId: string): Promise<OutboxEntry | null> {
  const [entry] = await store.queryData<OutboxEntry>(
    'SELECT data FROM outbox WHERE client_id = ?',
    [clientId],
  );
  return entry ?? null;
}

export function listEntryAttachments(entry: OutboxEntry): Attachment[] {
  return getCommand(entry.name).getAttachments?.(entry.input) ?? [];
}

export async function insertEntry(
  store: StoreWriter,
  entry: OutboxEntry,
  writes: DocumentWrite[],
): Promise<void> {
  const patches = writes.map(({ collection, id, kind, fields }) => [collection, id, kind, fields]);
  await store.query('INSERT INTO outbox (client_id, data) VALUES (?, ?)', [
    entry.client_id,
    JSON.stringify(entry),
  ]);
  await store.query(
    `INSERT INTO patches (client_id, collection, id, kind, fields)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`,
    [entry.client_id, JSON.stringify(patches)],
  );
  store.invalidateRows(writes);
  store.changedTables.add('outbox');
}

export async function updateEntry(
  store: StoreWriter,
  clientId: string,
  changes: Partial<OutboxEntry>,
): Promise<void> {
  const entry = await getEntry(store, clientId);
  if (!entry) return;
  await store.query('UPDATE outbox SET data = ? WHERE client_id = ?', [
    JSON.stringify({ ...entry, ...changes }),
    clientId,
  ]);
  store.invalidateRows(
    await store.query<DocumentReference>('SELECT collection, id FROM patches WHERE client_id = ?', [
      clientId,
    ]),
  );
  store.changedTables.add('outbox');
}

export async function deleteEntry(store: StoreWriter, clientId: string): Promise<void> {
  await store.query('DELETE FROM outbox WHERE client_id = ?', [clientId]);
  store.invalidateRows(
    await store.query<DocumentReference>(
      'DELETE FROM patches WHERE client_id = ? RETURNING collection, id',
      [clientId],
    ),
  );
  store.changedTables.add('outbox');
}
