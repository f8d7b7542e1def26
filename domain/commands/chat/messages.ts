import { z } from 'zod';
import { appendTeamMessage } from '@/domain/chat/appendTeamMessage';
import { requireChat } from '@/domain/chat/chatAccess';
import { defineCommand } from '@/domain/commands/defineCommand';
import { LONG_TEXT_MAX_LENGTH, allowNull, idSchema } from '@/domain/fields';
import { attachmentListSchema, createMedia } from '@/domain/media/attachments';
import { assertOwner } from '@/domain/permissions';

/** A shared card that has been deleted meanwhile does not refuse the message; it is shown as deleted. */
export const sendTeamMessage = defineCommand({
  name: 'sendTeamMessage',
  input: z
    .object({
      chat_id: idSchema,
      body: z.string().trim().max(LONG_TEXT_MAX_LENGTH),
      attachments: attachmentListSchema,
      card_id: allowNull(idSchema),
    })
    .refine(
      (input) => input.body !== '' || input.attachments.length > 0 || input.card_id !== null,
      'body, attachments and card_id are all empty',
    ),
  getUserText: (input) => input.body,
  getAttachments: (input) => input.attachments,
  async run(context, { chat_id, body, attachments, card_id }) {
    const { transaction, actor } = context;
    const chat = await requireChat(transaction, chat_id, actor);
    const media = attachments.map((attachment) => createMedia(attachment, actor));
    await appendTeamMessage(context, chat, { body, media, card_id });
  },
});

export const deleteTeamMessage = defineCommand({
  name: 'deleteTeamMessage',
  input: z.object({ chat_id: idSchema, message_id: idSchema }),
  async run({ transaction, actor }, { chat_id, message_id }) {
    const { last_message: summary } = await requireChat(transaction, chat_id, actor);
    const message = await transaction.get('team_messages', message_id);
    if (message?.chat_id !== chat_id) return;
    assertOwner(message, actor);
    await transaction.delete('team_messages', message_id);
    if (summary?.id !== message_id) return;
    await transaction.update('team_chats', chat_id, {
      last_message: { ...summary, content_type: 'deleted', body: '' },
    });
  },
});

/** `sequence` is that of the last message that the user saw, so later ones stay unread. */
export const markChatRead = defineCommand({
  name: 'markChatRead',
  input: z.object({ chat_id: idSchema, sequence: z.int().min(0) }),
  isAutomatic: true,
  async run({ transaction, actor }, { chat_id, sequence }) {
    const { read_sequences } = await requireChat(transaction, chat_id, actor);
    if (sequence <= (read_sequences[actor.id] ?? 0)) return;
    await transaction.update('team_chats', chat_id, {
      read_sequences: { ...read_sequences, [actor.id]: sequence },
    });
  },
});
