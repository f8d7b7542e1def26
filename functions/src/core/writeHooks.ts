import type { DocumentWrite } from '@/domain/DocumentTransaction';
import type { CollectionName, DocumentOf, User } from '@/domain/documents';
import type { ServerTransaction } from './ServerTransaction';
import type { Server } from './server';

export interface WriteHookContext {
  server: Server;
  transaction: ServerTransaction;
  /** Null for a write that no member caused. */
  actor: User | null;
  /** How long the command that caused the write waited in its phone's outbox; otherwise 0. */
  queuedDurationMs: number;
}

export interface DocumentChange<Name extends CollectionName> {
  /** Null when the document is created. */
  before: DocumentOf<Name> | null;
  /** Null when the document is deleted. */
  after: DocumentOf<Name> | null;
}

export interface WriteHook {
  collection: CollectionName;
  run(context: WriteHookContext, write: DocumentWrite): Promise<void> | void;
}

/**
 * Runs `hook` inside every server transaction, once for each write to `collection`. Hooks add what
 * only the server does: notifications, merges, cascades and effects. Their writes run hooks too.
 */
export function defineWriteHook<Name extends CollectionName>(
  collection: Name,
  hook: (context: WriteHookContext, change: DocumentChange<Name>) => Promise<void> | void,
): WriteHook {
  return {
    collection,
    run: (context, { before, after }) => hook(context, { before, after } as DocumentChange<Name>),
  };
}
