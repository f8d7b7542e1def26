import { ANSWERED_FIELDS } from '@/domain/texting/needsReply';
import { findSendRestriction } from '@/domain/texting/sendRestriction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';

/** Sets `needs_reply` once every answer has failed, and clears it when one is retried or arrives late. */
export const updateNeedsReply = defineWriteHook(
  'messages',
  async ({ transaction }, { before, after }) => {
    if (!before || !after || (before.status === 'failed') === (after.status === 'failed')) return;
    const conversation = await transaction.get('conversations', after.conversation_id);
    if (!conversation?.answer_message_ids.includes(after.id)) return;
    // Blocking and opting out clear `needs_reply`, and also fail the texts that are queued.
    if (await findSendRestriction(transaction, conversation.number)) return;

    const answers = await Promise.all(
      conversation.answer_message_ids.map((id) => transaction.require('messages', id)),
    );
    const isAnswered = answers.some(({ status }) => status !== 'failed');
    const changes = isAnswered ? ANSWERED_FIELDS : { needs_reply: true };
    await transaction.update('conversations', conversation.id, changes);
  },
);
