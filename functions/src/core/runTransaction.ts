import type { User } from '@/domain/documents';
import { ServerTransaction } from './ServerTransaction';
import type { Server } from './server';

type TransactionWork<Result> = (transaction: ServerTransaction) => Promise<Result>;

/** Runs `work` and the write hooks on behalf of `actor`. Firestore may run it more than once. */
export function runUserTransaction<Result>(
  server: Server,
  actor: User,
  work: TransactionWork<Result>,
): Promise<Result> {
  return runTransaction(server, actor.org_id, actor, work);
}

/** Like `runUserTransaction`, for a write that no member caused. */
export function runSystemTransaction<Result>(
  server: Server,
  orgId: string,
  work: TransactionWork<Result>,
): Promise<Result> {
  return runTransaction(server, orgId, null, work);
}

function runTransaction<Result>(
  server: Server,
  orgId: string,
  actor: User | null,
  work: TransactionWork<Result>,
): Promise<Result> {
  return server.firestore.runTransaction(async (firestoreTransaction) => {
    const transaction = new ServerTransaction(server, firestoreTransaction, orgId, actor);
    const result = await work(transaction);
    await transaction.runWriteHooks();
    transaction.flushWrites();
    return result;
  });
}
