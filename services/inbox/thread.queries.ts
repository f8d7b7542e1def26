import { getPhoneContactId } from '@/domain/collections/customers';
import { getConversationId } from '@/domain/collections/texting';
import type { Call, Conversation, Customer } from '@/domain/documents';
import { getSendRestriction, type SendRestriction } from '@/domain/texting/sendRestriction';
import { customerQuery } from '@/services/customers/customers.queries';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';
import { getPageBoundary, type PagedList } from '@/services/sync/olderPages';
import { LIMIT_CLAUSE } from '@/services/store/sqlFragments';
import { listOutboxTexts } from './outboxTexts';
import { mergeOutboxTexts, type ThreadText } from './threadTexts';

/** Identifies a conversation, whether or not it exists yet. */
export interface ConversationKey {
  lineId: string;
  number: string;
}

export interface ConversationDetails extends ConversationKey {
  /** Null before the first text. */
  conversation: Conversation | null;
  customer: Customer | null;
  restriction: SendRestriction | null;
  isBlocked: boolean;
}

export type ThreadItem = ThreadText | { kind: 'call'; id: string; created_at: number; call: Call };

export interface Thread {
  /** Oldest first. */
  items: ThreadItem[];
  hasMoreStored: boolean;
  hasMoreOnServer: boolean;
}

interface ThreadArgument extends ConversationKey {
  limit: number;
  /** If set, `limit` counts back from this message instead of from `sessionStartMs`. */
  anchorMessageId?: string;
}

export function getMessagePagedList({ lineId, number }: ConversationKey): Omit<PagedList, 'orgId'> {
  const filters = { conversation_id: getConversationId(lineId, number) };
  return { collection: 'messages', scopeId: lineId, filters };
}

export const conversationDetailsQuery = defineQuery({
  name: 'conversationDetails',
  tables: ['conversations', 'customers', 'phone_contacts'],
  async run(context, { lineId, number }: ConversationKey): Promise<ConversationDetails> {
    const [conversation, contact] = await Promise.all([
      context.store.get('conversations', getConversationId(lineId, number)),
      context.store.get('phone_contacts', getPhoneContactId(context.orgId, number)),
    ]);
    const customerId = contact?.customer_id ?? conversation?.customer_id ?? null;
    return {
      lineId,
      number,
      conversation,
      customer: await customerQuery.run(context, customerId),
      restriction: getSendRestriction(number, contact),
      isBlocked: contact?.blocked ?? false,
    };
  },
});

/** A conversation's newest texts, with the calls of the same line and number between them. */
export const threadQuery = defineQuery({
  name: 'conversationThread',
  tables: ['messages', 'calls', 'outbox', 'page_boundaries', 'conversations'],
  async run(context, argument: ThreadArgument): Promise<Thread> {
    const { store } = context;
    const conversationId = getConversationId(argument.lineId, argument.number);
    const [laterCount, allOutboxTexts] = await Promise.all([
      countMessagesAfterAnchor(context, argument),
      listOutboxTexts(store),
    ]);
    const limit = argument.limit + laterCount;
    const rows = await store.list(
      'messages',
      `WHERE data ->> 'conversation_id' = ? ORDER BY data ->> 'created_at' DESC ${LIMIT_CLAUSE}`,
      [conversationId, limit + 1],
    );
    const messages = rows.slice(0, limit).reverse();
    const calls = await store.list(
      'calls',
      `WHERE data ->> 'number' = ? AND data ->> 'started_at' > ? AND data ->> 'line_id' = ?`,
      [argument.number, rows[limit]?.created_at ?? 0, argument.lineId],
    );
    const outboxTexts = allOutboxTexts.filter((text) => text.conversationId === conversationId);
    const items: ThreadItem[] = [
      ...mergeOutboxTexts(messages, outboxTexts, context),
      ...calls.map((call) => ({
        kind: 'call' as const,
        id: call.id,
        created_at: call.started_at,
        call,
      })),
    ];
    return {
      items: items.sort(compareThreadItems),
      hasMoreStored: rows.length > limit,
      hasMoreOnServer: rows.length <= limit && (await hasOlderOnServer(context, argument)),
    };
  },
});

/** Queued texts come last, because the server gives each a later time when it arrives. */
function compareThreadItems(left: ThreadItem, right: ThreadItem): number {
  return Number(isQueued(left)) - Number(isQueued(right)) || left.created_at - right.created_at;
}

function isQueued(item: ThreadItem): boolean {
  return item.kind === 'text' && item.outboxStatus === 'pending';
}

async function countMessagesAfterAnchor(
  { store, sessionStartMs }: QueryContext,
  { lineId, number, anchorMessageId }: ThreadArgument,
): Promise<number> {
  const anchor = anchorMessageId ? await store.get('messages', anchorMessageId) : null;
  return store.count(
    'messages',
    `WHERE data ->> 'conversation_id' = ? AND data ->> 'created_at' >= ?`,
    [getConversationId(lineId, number), anchor?.created_at ?? sessionStartMs],
  );
}

async function hasOlderOnServer(
  { store, orgId }: QueryContext,
  key: ConversationKey,
): Promise<boolean> {
  const conversation = await store.get('conversations', getConversationId(key.lineId, key.number));
  const boundary = await getPageBoundary(store, { ...getMessagePagedList(key), orgId });
  return !!conversation && !!boundary?.hasMore && conversation.created_at < boundary.instantMs;
}
