import type { Card, Conversation, Customer, Message, Note, Visit } from '@/domain/documents';
import { parseSearchTerms } from '@/domain/searchMatches';
import { joinCardRows, type CardRow } from '@/services/board/cardRows';
import { customerSearchQuery } from '@/services/customers/customers.queries';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';
import { findNewestMatches } from './findNewestMatches';

export const SEARCH_GROUPS = ['customers', 'texts', 'cards', 'notes', 'visits'] as const;

export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export type SearchResult = { id: string } & (
  | { group: 'customers'; customer: Customer }
  | { group: 'texts'; message: Message; conversation: Conversation; customer: Customer | null }
  | { group: 'cards'; card: CardRow }
  | { group: 'notes'; note: Note; card: Card }
  | { group: 'visits'; visit: Visit; customer: Customer | null }
);

export interface SearchRequest {
  text: string;
  /** Null searches every group. */
  group: SearchGroup | null;
  /** The most results in each group. */
  limit: number;
}

export interface SearchResponse {
  /** The request that was answered, which differs from the typed one while a search runs. */
  request: SearchRequest;
  groups: { id: SearchGroup; results: SearchResult[]; hasMore: boolean }[];
}

type GroupSearch = (context: QueryContext, text: string, limit: number) => Promise<SearchResult[]>;

const GROUP_SEARCHES: Record<SearchGroup, GroupSearch> = {
  async customers(context, text, limit) {
    const customers = await customerSearchQuery.run(context, { text, limit });
    return customers.map((customer) => ({ id: customer.id, group: 'customers', customer }));
  },
  async texts(context, text, limit) {
    const messages = await findNewestMatches(context, 'messages', parseSearchTerms(text), limit);
    const conversationIds = messages.map((message) => message.conversation_id);
    const conversations = await context.store.getMany('conversations', conversationIds);
    const customerIds = [...conversations.values()].map(({ customer_id }) => customer_id);
    const customers = await context.store.getMany('customers', customerIds);
    return messages.flatMap((message) => {
      const conversation = conversations.get(message.conversation_id);
      if (!conversation) return [];
      const customer = customers.get(conversation.customer_id) ?? null;
      return { id: message.id, group: 'texts', message, conversation, customer };
    });
  },
  async cards(context, text, limit) {
    const cards = await findNewestMatches(context, 'cards', parseSearchTerms(text), limit);
    const cardRows = await joinCardRows(context.store, cards);
    return cardRows.map((card) => ({ id: card.id, group: 'cards', card }));
  },
  async notes(context, text, limit) {
    const notes = await findNewestMatches(context, 'notes', parseSearchTerms(text), limit);
    const cardIds = notes.map((note) => note.card_id);
    const cards = await context.store.getMany('cards', cardIds);
    return notes.flatMap((note) => {
      const card = cards.get(note.card_id);
      return card ? { id: note.id, group: 'notes', note, card } : [];
    });
  },
  async visits(context, text, limit) {
    const visits = await findNewestMatches(context, 'visits', parseSearchTerms(text), limit);
    const customerIds = visits.map((visit) => visit.customer_id);
    const customers = await context.store.getMany('customers', customerIds);
    return visits.map((visit) => {
      const customer = customers.get(visit.customer_id) ?? null;
      return { id: visit.id, group: 'visits', visit, customer };
    });
  },
};

/** Customers are in name order and the other groups newest first. Blank text finds nothing. */
export const searchQuery = defineQuery({
  name: 'search',
  tables: [
    'customers',
    'messages',
    'conversations',
    'line_assignments',
    'cards',
    'stages',
    'notes',
    'visits',
  ],
  async run(context, request: SearchRequest): Promise<SearchResponse> {
    const { text, group, limit } = request;
    const groups: SearchResponse['groups'] = [];
    if (parseSearchTerms(text).length === 0) return { request, groups };
    for (const id of group ? [group] : SEARCH_GROUPS) {
      const results = await GROUP_SEARCHES[id](context, text, limit + 1);
      groups.push({ id, results: results.slice(0, limit), hasMore: results.length > limit });
    }
    return { request, groups };
  },
});

/** The instant since which this phone holds every text of the user's lines; null with no line. */
export const storedTextsStartQuery = defineQuery({
  name: 'storedTextsStart',
  tables: ['messages', 'line_assignments'],
  async run({ store }): Promise<number | null> {
    const [row] = await store.query<{ startMs: number | null }>(
      `SELECT max(data ->> 'window_start') AS startMs FROM sync_cursors WHERE collection = 'messages'`,
    );
    return row?.startMs ?? null;
  },
});
