import type { TeamChat } from '@/domain/documents';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';

export interface ChatListItem extends TeamChat {
  unreadCount: number;
}

/** The user's chats, most recently active first. */
export const chatListQuery = defineQuery({
  name: 'chatList',
  tables: ['team_chats', 'team_messages'],
  run: (context) => listChats(context),
});

/** The number of chats that have unread messages. */
export const unreadChatCountQuery = defineQuery({
  name: 'unreadChatCount',
  tables: ['team_chats', 'team_messages'],
  run: async (context) => (await listChats(context)).filter((chat) => chat.unreadCount > 0).length,
});

async function listChats({ store, userId }: QueryContext): Promise<ChatListItem[]> {
  // A chat that the user has left stays stored until the server confirms.
  const rows = await store.query<{ data: string; unreadCount: number }>(
    `SELECT chat.data, (
       SELECT count(*) FROM team_messages
       WHERE data ->> 'chat_id' = chat.data ->> 'id'
         AND data ->> 'sequence' > coalesce(
           (SELECT value FROM json_each(chat.data, '$.read_sequences') WHERE key = ?1), 0)
         AND data ->> 'author_id' != ?1 AND data ->> 'event' IS NULL
     ) AS unreadCount
     FROM team_chats AS chat
     WHERE ?1 IN (SELECT value FROM json_each(chat.data, '$.member_ids'))
     ORDER BY coalesce(chat.data ->> '$.last_message.at', chat.data ->> 'created_at') DESC`,
    [userId],
  );
  return rows.map(({ data, unreadCount }) => ({ ...JSON.parse(data), unreadCount }));
}
