import { z } from 'zod';
import { getTakeOverChanges, isAssistantEnabled } from '@/domain/assistant/assistantPolicy';
import { defineCommand, type CommandContext } from '@/domain/commands/defineCommand';
import type { Conversation } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { assertAssignedToLine } from '@/domain/permissions';
import {
  ANSWERED_FIELDS,
  hasNewerCustomerText,
  lastReadMessageIdSchema,
} from '@/domain/texting/needsReply';
import { assertCanText } from '@/domain/texting/sendRestriction';

const conversationInput = z.object({ conversation_id: idSchema });

/** A customer's text after `last_read_message_id` voids the command. */
const readConversationInput = conversationInput.extend({
  last_read_message_id: lastReadMessageIdSchema,
});

export const markConversationRead = defineCommand({
  name: 'markConversationRead',
  input: readConversationInput,
  isAutomatic: true,
  async run(context, input) {
    const conversation = await requireConversation(context, input.conversation_id);
    if (hasNewerCustomerText(conversation, input.last_read_message_id)) return;
    await context.transaction.update('conversations', conversation.id, { unread_count: 0 });
  },
});

export const markConversationUnread = defineCommand({
  name: 'markConversationUnread',
  input: conversationInput,
  async run(context, input) {
    const conversation = await requireConversation(context, input.conversation_id);
    await context.transaction.update('conversations', conversation.id, {
      unread_count: Math.max(1, conversation.unread_count),
    });
  },
});

export const markNoReplyNeeded = defineCommand({
  name: 'markNoReplyNeeded',
  input: readConversationInput,
  async run(context, input) {
    const conversation = await requireConversation(context, input.conversation_id);
    if (hasNewerCustomerText(conversation, input.last_read_message_id)) return;
    await context.transaction.update('conversations', conversation.id, {
      ...ANSWERED_FIELDS,
      answer_message_ids: [],
      unread_count: 0,
    });
  },
});

export const takeOverConversation = defineCommand({
  name: 'takeOverConversation',
  input: conversationInput,
  async run(context, input) {
    const { transaction } = context;
    const { id } = await requireConversation(context, input.conversation_id);
    await transaction.update('conversations', id, getTakeOverChanges(transaction.nowMs));
  },
});

export const handBackConversation = defineCommand({
  name: 'handBackConversation',
  input: readConversationInput,
  async run(context, input) {
    const { transaction } = context;
    const conversation = await requireConversation(context, input.conversation_id);
    if (hasNewerCustomerText(conversation, input.last_read_message_id)) return;
    const organisation = await transaction.require('organisations', transaction.orgId);
    const line = await transaction.require('phone_lines', conversation.line_id);
    if (!isAssistantEnabled(organisation, line)) {
      throw new DomainError('assistant_off', `The assistant is not enabled on line ${line.id}`);
    }
    await assertCanText(transaction, conversation.number);
    await transaction.update('conversations', conversation.id, {
      ai_active: true,
      ai_paused_at: null,
      handover_reason: null,
    });
  },
});

export async function requireConversation(
  { transaction, actor }: CommandContext,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await transaction.require('conversations', conversationId);
  await assertAssignedToLine(transaction, conversation.line_id, actor.id);
  return conversation;
}
