import { summarizeTeamMessage } from '@/domain/chat/appendTeamMessage';
import type { TeamChat, TeamMessage, User } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { notifyUsers, type NotificationContent } from '@/functions/src/notifications/notifyUsers';
import chatTexts from '@/i18n/en/chat.json';

export const notifyOfTeamMessage = defineWriteHook(
  'team_messages',
  async ({ transaction, actor }, { before, after: message }) => {
    if (before || !message || message.event || !actor) return;
    const chat = await transaction.require('team_chats', message.chat_id);
    await notifyUsers(
      transaction,
      chat.member_ids,
      createMessageNotification(chat, actor, message),
    );
  },
);

export const notifyAddedMembers = defineWriteHook(
  'team_chats',
  async ({ transaction, actor }, { before, after: chat }) => {
    if (chat?.kind !== 'group' || !actor) return;
    const addedIds = chat.member_ids.filter((id) => !before?.member_ids.includes(id));
    const body = `${getFirstName(actor.name)} added you to this group`;
    await notifyUsers(transaction, addedIds, createChatNotification(chat, actor, body));
  },
);

export function createMessageNotification(
  chat: TeamChat,
  author: User,
  message: TeamMessage,
): NotificationContent {
  const summary = summarizeTeamMessage(message);
  const text =
    summary.content_type === 'text' ? summary.body : chatTexts.preview[summary.content_type];
  const body = chat.kind === 'direct' ? text : `${getFirstName(author.name)}: ${text}`;
  return { ...createChatNotification(chat, author, body), source_id: message.id };
}

function createChatNotification(chat: TeamChat, actor: User, body: string): NotificationContent {
  return {
    key: `chat:${chat.id}`,
    kind: 'chat',
    target_type: 'chat',
    target_id: chat.id,
    actor_id: actor.id,
    title: chat.kind === 'direct' ? actor.name : chat.name || chatTexts.title,
    body,
  };
}
