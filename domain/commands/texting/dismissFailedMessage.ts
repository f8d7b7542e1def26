import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { requireConversation } from './conversationCommands';

/** Clears the warning of a text that the carrier failed to deliver. The text stays in the history. */
export const dismissFailedMessage = defineCommand({
  name: 'dismissFailedMessage',
  input: z.object({ message_id: idSchema }),
  async run(context, input) {
    const { transaction } = context;
    const message = await transaction.require('messages', input.message_id);
    await requireConversation(context, message.conversation_id);
    // A teammate's retry may have come first.
    if (message.status !== 'failed') return;
    await transaction.update('messages', message.id, { is_dismissed: true });
  },
});
