import { getCommand } from '@/domain/commands/registry';
import { listCreatedPaths, type OutboxEntry } from './outboxEntries';

/** True if the entry at `index` must wait for an earlier one in `entries`. */
export function isEntryBlocked(entry: OutboxEntry, index: number, entries: OutboxEntry[]): boolean {
  return entries.slice(0, index).some((earlierEntry) => dependsOn(entry, earlierEntry));
}

/** Returns the entries that use a document in `paths`, directly or through each other. Omits failed ones. */
export function listDependentEntries(entries: OutboxEntry[], paths: string[]): OutboxEntry[] {
  const affectedPaths = [...paths];
  const dependentEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    if (entry.status === 'failed' || !hasCommonPath(entry.accessed_paths, affectedPaths)) continue;
    dependentEntries.push(entry);
    affectedPaths.push(...entry.written_paths);
  }
  return dependentEntries;
}

/** Returns the documents of `failedEntry` for which no entry waits. Any text creates its conversation. */
export function listReleasedPaths(failedEntry: OutboxEntry): string[] {
  return getCommand(failedEntry.name).isSkippedOnFailure
    ? failedEntry.created_paths
    : listCreatedPaths(failedEntry, 'conversations');
}

function dependsOn(entry: OutboxEntry, earlierEntry: OutboxEntry): boolean {
  if (earlierEntry.status === 'needs_confirmation') {
    // Any later text creates the same conversation, but a new customer's id derives from this entry.
    const hasText = listCreatedPaths(entry, 'messages').length > 0;
    const heldPaths = hasText
      ? listCreatedPaths(earlierEntry, 'customers')
      : earlierEntry.created_paths;
    return hasCommonPath(entry.accessed_paths, heldPaths);
  }
  if (earlierEntry.status === 'pending') {
    return (
      hasCommonPath(entry.accessed_paths, earlierEntry.written_paths) ||
      hasSameOrderingKey(entry, earlierEntry)
    );
  }
  // An entry that creates the document itself does not need the failed one.
  const optionalPaths = [...entry.created_paths, ...listReleasedPaths(earlierEntry)];
  const requiredPaths = entry.accessed_paths.filter((path) => !optionalPaths.includes(path));
  return hasCommonPath(requiredPaths, earlierEntry.created_paths);
}

function hasSameOrderingKey(entry: OutboxEntry, otherEntry: OutboxEntry): boolean {
  if (entry.name !== otherEntry.name) return false;
  const { getOrderingKey } = getCommand(entry.name);
  return (
    getOrderingKey !== undefined && getOrderingKey(entry.input) === getOrderingKey(otherEntry.input)
  );
}

function hasCommonPath(paths: string[], otherPaths: string[]): boolean {
  return paths.some((path) => otherPaths.includes(path));
}
