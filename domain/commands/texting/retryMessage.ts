import { z } from 'zod';
import { getTakeOverChanges } from '@/domain/assistant/assistantPolicy';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { assertCanText } from '@/domain/texting/sendRestriction';
import { requireConversation } from './conversationCommands';

/** Queues a text again after the carrier failed to deliver it. */
export const retryMessage = defineCommand({
  name: 'retryMessage',
  input: z.object({ message_id: idSchema }),
  async run(context, input) {
    const { transaction } = context;
    const message = await transaction.require('messages', input.message_id);
    const conversation = await requireConversation(context, message.conversation_id);
    // A teammate's retry or a late delivery receipt may have come first.
    if (message.status !== 'failed') return;
    await assertCanText(transaction, conversation.number);
    await transaction.update('messages', message.id, {
      status: 'queued',
      error_code: null,
      is_dismissed: false,
    });
    if (message.author === 'user') {
      const changes = getTakeOverChanges(transaction.nowMs);
      await transaction.update('conversations', conversation.id, changes);
    }
  },
});
