import { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Command } from '@/domain/commands/defineCommand';
import { getDocumentPath } from '@/domain/documents';
import { parseInput } from '@/domain/errors';
import type { Account } from '@/services/auth/account';
import type { StoreReader } from '@/services/store/StoreReader';
import type { StoreWriter } from '@/services/store/StoreWriter';
import type { Patch } from './entryPatches';
import { insertEntry, type OutboxEntry } from './outboxEntries';

interface CommandInvocation {
  command: Command;
  input: unknown;
  account: Account;
  clientId: string;
  nowMs: number;
}

interface CommandResult {
  patches: Patch[];
  paths: Pick<OutboxEntry, 'accessed_paths' | 'written_paths' | 'created_paths'>;
}

/** Runs the command on the local rows, and stores its outbox entry with the resulting patches. */
export async function applyCommandLocally(
  store: StoreWriter,
  invocation: CommandInvocation & { hasNetworkLink: boolean },
): Promise<void> {
  const { command, clientId, nowMs, hasNetworkLink } = invocation;
  const input = parseInput(command.input, invocation.input);
  const { patches, paths } = await runCommand(store, { ...invocation, input });
  const attachments = command.getAttachments?.(input) ?? [];
  await insertEntry(
    store,
    {
      client_id: clientId,
      name: command.name,
      input,
      status: 'pending',
      attempt_count: 0,
      error_code: null,
      created_at: nowMs,
      confirmed_at: nowMs,
      needs_upload: attachments.length > 0,
      // Saves the sender a write, which would run the screens' queries again.
      is_possibly_sent: hasNetworkLink && attachments.length === 0,
      ...paths,
    },
    patches,
  );
}

/** Runs the command on the local rows with its parsed `input`, and stores nothing. */
export async function runCommand(
  store: StoreReader,
  { command, input, account, clientId, nowMs }: CommandInvocation,
): Promise<CommandResult> {
  const transaction = new DocumentTransaction(store, account.orgId, nowMs);
  const actor = await transaction.require('users', account.userId);
  await command.run({ transaction, actor, clientId }, input);

  const { writes } = transaction;
  return {
    patches: writes,
    paths: {
      accessed_paths: transaction.getAccessedPaths(),
      written_paths: writes.map(getDocumentPath),
      created_paths: writes.filter((write) => write.kind === 'create').map(getDocumentPath),
    },
  };
}
