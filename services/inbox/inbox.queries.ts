import type { Conversation, Message } from '@/domain/documents';
import { defineQuery } from '@/services/store/defineQuery';
import { LIMIT_CLAUSE } from '@/services/store/sqlFragments';
import { listOutboxTexts } from './outboxTexts';

export const CONVERSATION_PAGE_SIZE = 25;

export type ConversationFilter = 'all' | 'unread' | 'needsReply' | 'blocked';

export interface ConversationListItem extends Conversation {
  /** Empty for an unnamed customer. */
  customerName: string;
  /** `failed` while a text needs the user's decision; null if the last message is the customer's, dismissed or not stored. */
  lastStatus: Message['status'] | null;
}

interface ConversationListArgument {
  /** Null for all of the user's lines. */
  lineId: string | null;
  filter: ConversationFilter;
  limit: number;
}

const BLOCKED_NUMBERS = `(SELECT data ->> 'number' FROM phone_contacts WHERE data ->> 'blocked' = 1)`;

/** Blocking clears `unread_count` and `needs_reply`, so those two filters need no check for it. */
const FILTER_CLAUSES: Record<ConversationFilter, string> = {
  all: `WHERE data ->> 'number' NOT IN ${BLOCKED_NUMBERS}`,
  // Few conversations are unread, so sorting them is cheaper than scanning the date index.
  unread: `INDEXED BY conversations_by_unread_count WHERE data ->> 'unread_count' > 0`,
  needsReply: `INDEXED BY conversations_by_needs_reply_last_message_at WHERE data ->> 'needs_reply' = 1`,
  blocked: `INDEXED BY conversations_by_number WHERE data ->> 'number' IN ${BLOCKED_NUMBERS}`,
};

function buildFilter(filter: ConversationFilter, lineId: string | null): [string, string[]] {
  return lineId === null
    ? [FILTER_CLAUSES[filter], []]
    : [`${FILTER_CLAUSES[filter]} AND data ->> 'line_id' = ?`, [lineId]];
}

/** Newest first. The store holds only the conversations of the user's own lines. */
export const conversationListQuery = defineQuery({
  name: 'conversationList',
  tables: ['conversations', 'customers', 'messages', 'outbox', 'phone_contacts'],
  async run(
    { store },
    { lineId, filter, limit }: ConversationListArgument,
  ): Promise<ConversationListItem[]> {
    const [clauses, parameters] = buildFilter(filter, lineId);
    const conversations = await store.list(
      'conversations',
      `${clauses} ORDER BY data ->> 'last_message_at' DESC ${LIMIT_CLAUSE}`,
      [...parameters, limit],
    );
    const [customersById, sentMessagesById, outboxTexts] = await Promise.all([
      store.getMany(
        'customers',
        conversations.map(({ customer_id }) => customer_id),
      ),
      store.getMany(
        'messages',
        conversations.map(({ last_message: { id, author } }) =>
          author === 'customer' ? null : id,
        ),
      ),
      listOutboxTexts(store),
    ]);
    const unsentTexts = outboxTexts.filter(({ status }) => status !== 'pending');
    return conversations.map((conversation) => {
      const sentMessage = sentMessagesById.get(conversation.last_message.id);
      const status = sentMessage && !sentMessage.is_dismissed ? sentMessage.status : null;
      const hasUnsentText = unsentTexts.some((text) => text.conversationId === conversation.id);
      return {
        ...conversation,
        customerName: customersById.get(conversation.customer_id)?.name ?? '',
        lastStatus: hasUnsentText ? 'failed' : status,
      };
    });
  },
});

export const conversationCountQuery = defineQuery({
  name: 'conversationCount',
  tables: ['conversations', 'phone_contacts'],
  run: ({ store }, { filter, lineId }: Omit<ConversationListArgument, 'limit'>) =>
    store.count('conversations', ...buildFilter(filter, lineId)),
});
