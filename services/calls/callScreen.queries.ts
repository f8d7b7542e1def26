import type { Message, User } from '@/domain/documents';
import { defineQuery } from '@/services/store/defineQuery';

export const lastCustomerTextQuery = defineQuery({
  name: 'lastCustomerText',
  tables: ['conversations', 'messages'],
  async run({ store }, customerId: string): Promise<Message | null> {
    const conversations = await store.list('conversations', `WHERE data ->> 'customer_id' = ?`, [
      customerId,
    ]);
    const messages = await store.getMany(
      'messages',
      conversations.map((conversation) => conversation.last_inbound_message_id),
    );
    return (
      [...messages.values()].sort((left, right) => right.created_at - left.created_at)[0] ?? null
    );
  },
});

/** The other active members of a line, by name. */
export const lineTeammatesQuery = defineQuery({
  name: 'lineTeammates',
  tables: ['line_assignments', 'users'],
  run: ({ store, userId }, lineId: string): Promise<User[]> =>
    store.list(
      'users',
      `WHERE id != ? AND data ->> 'is_active'
         AND id IN (SELECT data ->> 'user_id' FROM line_assignments WHERE data ->> 'line_id' = ?)
       ORDER BY data ->> 'name' COLLATE NOCASE`,
      [userId, lineId],
    ),
});
