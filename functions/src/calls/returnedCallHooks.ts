import { MISSED_STATUSES, UNRETURNED_FIELDS } from '@/domain/calls/missedCalls';
import type { Call, Message } from '@/domain/documents';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';

/** "Text back" can reach the server before the end of the call that it responds to. */
const STATUSES_RETURNED_BY_TEXT: Call['status'][] = [...MISSED_STATUSES, 'ringing'];

export const returnCallsByCall = defineWriteHook(
  'calls',
  async ({ transaction }, { before, after: call }) => {
    if (!call?.number || !isReturningCall(call) || (before && isReturningCall(before))) return;
    for (const missedCall of await findUnreturnedCalls(transaction, call, MISSED_STATUSES)) {
      // After a lost webhook, `call` ends hours late, and the customer may have called since.
      if (missedCall.started_at > call.started_at) continue;
      await transaction.update('calls', missedCall.id, {
        returned_at: transaction.nowMs,
        returned_by: call.user_id,
      });
    }
  },
);

/** A member's text counts unless it fails, as a text to a landline does. Automatic and AI texts never count. */
export const returnCallsByText = defineWriteHook(
  'messages',
  async ({ transaction, queuedDurationMs }, { before, after: message }) => {
    if (message?.author !== 'user') return;
    const countedBefore = before !== null && before.status !== 'failed';
    const countsNow = message.status !== 'failed';
    if (countedBefore === countsNow) return;

    const writtenAtMs = transaction.nowMs - queuedDurationMs;
    if (countsNow) await markCallsReturned(transaction, message, writtenAtMs);
    else await markCallsUnreturned(transaction, message);
  },
);

/** A call back counts even if the customer does not pick up. Their own call counts once it was answered. */
function isReturningCall({ direction, status, phase }: Call): boolean {
  if (direction === 'in') return status === 'answered' && phase === 'ended';
  return status === 'answered' || status === 'unanswered';
}

async function markCallsReturned(
  transaction: ServerTransaction,
  message: Message,
  writtenAtMs: number,
): Promise<void> {
  const conversation = await transaction.get('conversations', message.conversation_id);
  if (!conversation) return;
  const calls = await findUnreturnedCalls(transaction, conversation, STATUSES_RETURNED_BY_TEXT);
  for (const call of calls) {
    if (call.started_at > writtenAtMs) continue;
    await transaction.update('calls', call.id, {
      returned_at: transaction.nowMs,
      returned_by: message.user_id,
      returned_message_id: message.id,
    });
  }
}

async function markCallsUnreturned(
  transaction: ServerTransaction,
  message: Message,
): Promise<void> {
  for (const call of await transaction.find('calls', { returned_message_id: message.id })) {
    await transaction.update('calls', call.id, UNRETURNED_FIELDS);
  }
}

async function findUnreturnedCalls(
  transaction: ServerTransaction,
  { line_id, number }: Pick<Call, 'line_id' | 'number'>,
  statuses: Call['status'][],
): Promise<Call[]> {
  const callLists = await Promise.all(
    statuses.map((status) =>
      transaction.find('calls', { line_id, number, status, returned_at: null }),
    ),
  );
  return callLists.flat();
}
