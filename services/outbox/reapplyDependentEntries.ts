import { getCommand } from '@/domain/commands/registry';
import { DomainError, parseInput } from '@/domain/errors';
import type { Account } from '@/services/auth/account';
import type { StoreWriter } from '@/services/store/StoreWriter';
import { runCommand } from './applyCommandLocally';
import { listDependentEntries } from './entryDependencies';
import { deletePatches, insertPatches, listPatches, type Patch } from './entryPatches';
import { listEntries, updateEntry, type OutboxEntry } from './outboxEntries';

/**
 * Call this after an entry has been removed or has changed its status. It runs the commands
 * that use its `createdPaths` again, in order. For example, once the first text to a new
 * number is discarded, the second one creates the conversation, as it will on the server.
 */
export async function reapplyDependentEntries(
  store: StoreWriter,
  account: Account,
  createdPaths: string[],
): Promise<void> {
  const entries = listDependentEntries(await listEntries(store), createdPaths);
  const previousPatchesByEntry = new Map<OutboxEntry, Patch[]>();
  for (const entry of entries) {
    previousPatchesByEntry.set(entry, await listPatches(store, entry.client_id));
    await deletePatches(store, entry.client_id);
  }
  for (const [entry, previousPatches] of previousPatchesByEntry) {
    // A command reads the visible rows, which must show the entries before it.
    await store.rebuildInvalidRows();
    await reapplyEntry(store, account, entry, previousPatches);
  }
}

async function reapplyEntry(
  store: StoreWriter,
  account: Account,
  entry: OutboxEntry,
  previousPatches: Patch[],
): Promise<void> {
  const { client_id: clientId, created_at: nowMs } = entry;
  try {
    const command = getCommand(entry.name);
    const input = parseInput(command.input, entry.input);
    const result = await runCommand(store, { command, input, account, clientId, nowMs });
    await updateEntry(store, clientId, result.paths);
    await insertPatches(store, clientId, selectVisiblePatches(entry, result.patches));
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // Only the server refuses a queued entry, so it stays visible until then.
    await insertPatches(store, clientId, selectVisiblePatches(entry, previousPatches));
  }
}

/** Later entries are sent before one that needs confirmation, so its updates would hide theirs. */
function selectVisiblePatches(entry: OutboxEntry, patches: Patch[]): Patch[] {
  if (entry.status !== 'needs_confirmation') return patches;
  return patches.filter((patch) => patch.kind === 'create');
}
