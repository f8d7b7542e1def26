import type { z } from 'zod';
import { getCommand } from '@/domain/commands/registry';
import type { CollectionDocument, DocumentReference } from '@/domain/documents';
import { parseInput } from '@/domain/errors';
import { canReadDocument } from '@/domain/permissions';
import type { executeCommand } from '@/domain/requests/sync';
import { DAY_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';

const RECEIPTS_COLLECTION = 'command_receipts';
const RECEIPT_LIFETIME_MS = 180 * DAY_MS;

interface CommandReceipt {
  written: DocumentReference[];
}

/** Runs the command unless its `client_id` has a receipt, and returns the documents that it wrote. */
export function executeCommandOnce(
  { server, actor }: RequestContext,
  request: z.output<typeof executeCommand.input>,
): Promise<CollectionDocument[]> {
  const command = getCommand(request.name);
  const input = parseInput(command.input, request.input);
  const receiptId = `${actor.id}_${request.client_id}`;

  return runUserTransaction(server, actor, async (transaction) => {
    const receipt = await transaction.getPrivate<CommandReceipt>(RECEIPTS_COLLECTION, receiptId);
    if (receipt)
      return filterReadable(
        transaction,
        actor.id,
        await readDocuments(transaction, receipt.written),
      );

    await command.run({ transaction, actor, clientId: request.client_id }, input);
    await transaction.runWriteHooks(request.queued_duration_ms);
    const documents = transaction.getDocumentsToCommit(transaction.nowMs);
    transaction.setPrivate(RECEIPTS_COLLECTION, receiptId, {
      org_id: actor.org_id,
      written: documents.map(({ collection, document }) => ({ collection, id: document.id })),
      expires_at: new Date(transaction.nowMs + RECEIPT_LIFETIME_MS),
    });
    return filterReadable(transaction, actor.id, documents);
  });
}

/** Reads in parallel: a repeat that outlasts the phone's timeout would block its outbox for good. */
async function readDocuments(
  transaction: ServerTransaction,
  references: DocumentReference[],
): Promise<CollectionDocument[]> {
  const results = await Promise.all(
    references.map(async (reference) => {
      const document = await transaction.readStored(reference);
      return document && { collection: reference.collection, document };
    }),
  );
  return results.filter((result) => result !== null);
}

async function filterReadable(
  transaction: ServerTransaction,
  userId: string,
  documents: CollectionDocument[],
): Promise<CollectionDocument[]> {
  const readableDocuments: CollectionDocument[] = [];
  for (const document of documents) {
    if (await canReadDocument(transaction, userId, document)) readableDocuments.push(document);
  }
  return readableDocuments;
}
