import type { z } from 'zod';
import type { Command } from '@/domain/commands/defineCommand';
import type { Attachment } from '@/domain/collections/media';
import { getCommand } from '@/domain/commands/registry';
import type { CollectionName } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';
import type { StoreWriter } from '@/services/store/StoreWriter';
import { deletePatches, insertPatches, listPatches, type Patch } from './entryPatches';

/** A command that the server has not acknowledged. Stored as JSON, so see docs/stored-data.md to change it. */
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
  /** Set before a request can leave the phone, and cleared when the entry fails. Absent means false. */
  is_possibly_sent?: boolean;
  accessed_paths: string[];
  written_paths: string[];
  created_paths: string[];
}

/** Returns every entry in creation order. */
export function listEntries(store: StoreReader): Promise<OutboxEntry[]> {
  return store.queryData('SELECT data FROM outbox ORDER BY sequence');
}

/** An entry of one command. Its input is stored as the command's schema returned it. */
export interface CommandEntry<Input extends z.ZodType> extends OutboxEntry {
  input: z.output<Input>;
}

/** Returns the entries of `command` in creation order. */
export function listCommandEntries<Input extends z.ZodType>(
  store: StoreReader,
  command: Command<Input>,
): Promise<CommandEntry<Input>[]> {
  return store.queryData(`SELECT data FROM outbox WHERE data ->> 'name' = ? ORDER BY sequence`, [
    command.name,
  ]);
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

export function listCreatedPaths(entry: OutboxEntry, collection: CollectionName): string[] {
  return entry.created_paths.filter((path) => path.startsWith(`${collection}/`));
}

export async function insertEntry(
  store: StoreWriter,
  entry: OutboxEntry,
  patches: Patch[],
): Promise<void> {
  await store.query('INSERT INTO outbox (client_id, data) VALUES (?, ?)', [
    entry.client_id,
    JSON.stringify(entry),
  ]);
  await insertPatches(store, entry.client_id, patches);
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
  store.invalidateRows(await listPatches(store, clientId));
  store.changedTables.add('outbox');
}

export async function deleteEntry(store: StoreWriter, clientId: string): Promise<void> {
  await store.query('DELETE FROM outbox WHERE client_id = ?', [clientId]);
  await deletePatches(store, clientId);
  store.changedTables.add('outbox');
}
