import { z } from 'zod';
import { appendChatEvent } from '@/domain/chat/appendTeamMessage';
import { getDirectChatId, getGroupChatId, requireGroupChat } from '@/domain/chat/chatAccess';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { createTextField } from '@/domain/formFields';
import { requireActiveUser } from '@/domain/permissions';

const CHAT_NAME_MAX_LENGTH = 80;
const MAX_ADDED_MEMBER_COUNT = 200;

export const chatNameSchema = z.object({ name: createTextField(CHAT_NAME_MAX_LENGTH) });

const userIdsSchema = z.array(idSchema).min(1).max(MAX_ADDED_MEMBER_COUNT);

/** Does nothing if the two already have a chat. `getDirectChatId` gives its id. */
export const startDirectChat = defineCommand({
  name: 'startDirectChat',
  input: z.object({ user_id: idSchema }),
  async run({ transaction, actor }, { user_id }) {
    const chatId = getDirectChatId(actor.id, user_id);
    if (await transaction.get('team_chats', chatId)) return;
    await requireActiveUser(transaction, user_id);
    await transaction.create('team_chats', chatId, {
      kind: 'direct',
      member_ids: [...new Set([actor.id, user_id])],
    });
  },
});

/** `getGroupChatId` gives the new chat's id. */
export const createGroupChat = defineCommand({
  name: 'createGroupChat',
  input: chatNameSchema.extend({ user_ids: userIdsSchema }),
  getUserText: (input) => input.name,
  async run({ transaction, actor, clientId }, { name, user_ids }) {
    for (const userId of user_ids) await requireActiveUser(transaction, userId);
    await transaction.create('team_chats', getGroupChatId(clientId), {
      kind: 'group',
      name,
      member_ids: [...new Set([actor.id, ...user_ids])],
    });
  },
});

export const renameChat = defineCommand({
  name: 'renameChat',
  input: z.object({ chat_id: idSchema, name: chatNameSchema.shape.name.min(1, 'required') }),
  getUserText: (input) => input.name,
  async run(context, { chat_id, name }) {
    const { transaction, actor } = context;
    const chat = await requireGroupChat(transaction, chat_id, actor);
    if (chat.name === name) return;
    await transaction.update('team_chats', chat.id, { name });
    await appendChatEvent(context, chat, { kind: 'renamed', name });
  },
});

export const addChatMembers = defineCommand({
  name: 'addChatMembers',
  input: z.object({ chat_id: idSchema, user_ids: userIdsSchema }),
  async run(context, { chat_id, user_ids }) {
    const { transaction, actor } = context;
    const chat = await requireGroupChat(transaction, chat_id, actor);
    const addedIds = [...new Set(user_ids)].filter((id) => !chat.member_ids.includes(id));
    if (addedIds.length === 0) return;
    for (const userId of addedIds) await requireActiveUser(transaction, userId);
    await transaction.update('team_chats', chat.id, {
      member_ids: [...chat.member_ids, ...addedIds],
      // Messages from before a member joined are not unread for them.
      read_sequences: {
        ...chat.read_sequences,
        ...Object.fromEntries(addedIds.map((id) => [id, chat.last_sequence])),
      },
    });
    await appendChatEvent(context, chat, { kind: 'added', user_ids: addedIds });
  },
});

/** An emptied group is kept, because whoever reused its id could read its messages. */
export const leaveChat = defineCommand({
  name: 'leaveChat',
  input: z.object({ chat_id: idSchema }),
  async run(context, { chat_id }) {
    const { transaction, actor } = context;
    const chat = await requireGroupChat(transaction, chat_id, actor);
    await appendChatEvent(context, chat, { kind: 'left' });
    await transaction.update('team_chats', chat.id, {
      member_ids: chat.member_ids.filter((id) => id !== actor.id),
    });
  },
});
