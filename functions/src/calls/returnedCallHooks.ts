import { MISSED_STATUSES } from '@/domain/calls/missedCalls';
import type { Call } from '@/domain/documents';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';

export const returnCallsByCall = defineWriteHook(
  'calls',
  async ({ transaction }, { before, after: call }) => {
    if (!call?.number || !isReturningCall(call) || (before && isReturningCall(before))) return;
    await markCallsReturned(
      transaction,
      { line_id: call.line_id, number: call.number },
      { returned_by: call.user_id, returned_message_id: null },
    );
  },
);

/** A member's text counts unless it fails, as a text to a landline does. Automatic and AI texts never count. */
export const returnCallsByText = defineWriteHook(
  'messages',
  async ({ transaction }, { before, after: message }) => {
    if (message?.author !== 'user') return;
    const countedBefore = before !== null && before.status !== 'failed';
    const countsNow = message.status !== 'failed';
    if (countedBefore === countsNow) return;

    if (countsNow) {
      const conversation = await transaction.get('conversations', message.conversation_id);
      if (!conversation) return;
      await markCallsReturned(
        transaction,
        { line_id: message.line_id, number: conversation.number },
        { returned_by: message.user_id, returned_message_id: message.id },
      );
    } else {
      for (const call of await transaction.find('calls', { returned_message_id: message.id })) {
        await transaction.update('calls', call.id, {
          returned_at: null,
          returned_by: null,
          returned_message_id: null,
        });
      }
    }
  },
);

/** A call back counts even if the customer does not pick up. Their own call counts once it was answered. */
function isReturningCall({ direction, status, phase }: Call): boolean {
  if (direction === 'in') return status === 'answered' && phase === 'ended';
  return status === 'answered' || status === 'unanswered';
}

async function markCallsReturned(
  transaction: ServerTransaction,
  caller: Pick<Call, 'line_id' | 'number'>,
  changes: Pick<Call, 'returned_by' | 'returned_message_id'>,
): Promise<void> {
  const callLists = await Promise.all(
    MISSED_STATUSES.map((status) =>
      transaction.find('calls', { ...caller, status, returned_at: null }),
    ),
  );
  for (const call of callLists.flat()) {
    await transaction.update('calls', call.id, { ...changes, returned_at: transaction.nowMs });
  }
}
