import { sendTeamMessage } from '@/domain/commands/chat/messages';
import type { TeamChat, TeamMessage } from '@/domain/documents';
import { createMedia } from '@/domain/media/attachments';
import { listCommandEntries } from '@/services/outbox/outboxEntries';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';
import { getPageBoundary } from '@/services/sync/olderPages';
import { LIMIT_CLAUSE } from '@/services/store/sqlFragments';
import { getCardSummary, type CardSummary } from './cardSummary.queries';

export interface ThreadMessage extends Pick<
  TeamMessage,
  'id' | 'author_id' | 'created_at' | 'body' | 'media' | 'card_id' | 'event'
> {
  /** Null if the message shares no card, or the card has been deleted. */
  card: CardSummary | null;
  status: 'queued' | 'failed' | 'sent';
  errorCode: string | null;
  /** How many of the chat's other members have read this far. */
  readerCount: number;
}

type MessageWithoutCard = Omit<ThreadMessage, 'card'>;

export interface ChatThread {
  chat: TeamChat;
  /** In the server's order, followed by the user's queued and failed messages. */
  messages: ThreadMessage[];
  /** The `sequence` of the newest message from a teammate. */
  latestIncomingSequence: number;
  hasMoreStored: boolean;
  hasMoreOnServer: boolean;
}

/** The chat with its newest messages; null if the user is not a member. */
export const chatThreadQuery = defineQuery({
  name: 'chatThread',
  tables: ['team_chats', 'team_messages', 'cards', 'stages', 'outbox', 'page_boundaries'],
  async run(
    context,
    { chatId, limit }: { chatId: string; limit: number },
  ): Promise<ChatThread | null> {
    const { store, userId, orgId } = context;
    const chat = await store.get('team_chats', chatId);
    if (!chat?.member_ids.includes(userId)) return null;

    const laterCount = await store.count(
      'team_messages',
      `WHERE data ->> 'chat_id' = ? AND data ->> 'created_at' >= ?`,
      [chatId, context.sessionStartMs],
    );
    const newestMessages = await store.list(
      'team_messages',
      `WHERE data ->> 'chat_id' = ? ORDER BY data ->> 'sequence' DESC ${LIMIT_CLAUSE}`,
      [chatId, limit + laterCount],
    );
    const sentMessages = newestMessages.filter(({ version }) => version > 0).reverse();
    const queuedMessages = newestMessages.filter(({ version }) => version === 0).reverse();
    const oldestSequence = newestMessages.at(-1)?.sequence ?? chat.last_sequence + 1;
    const boundary = await getPageBoundary(store, {
      collection: 'team_messages',
      orgId,
      scopeId: chatId,
      filters: {},
    });
    const messages = [
      ...[...sentMessages, ...queuedMessages].map((message) => createThreadMessage(message, chat)),
      ...(await listFailedMessages(context, chatId)),
    ];
    return {
      chat,
      messages: await Promise.all(
        messages.map(async (message) => ({
          ...message,
          card: await getCardSummary(store, message.card_id),
        })),
      ),
      latestIncomingSequence:
        newestMessages.find(({ author_id }) => author_id !== userId)?.sequence ?? 0,
      hasMoreStored: newestMessages.length === limit + laterCount,
      hasMoreOnServer: oldestSequence > 1 && (boundary?.hasMore ?? false),
    };
  },
});

function createThreadMessage(message: TeamMessage, chat: TeamChat): MessageWithoutCard {
  if (message.version === 0)
    return { ...message, status: 'queued', errorCode: null, readerCount: 0 };
  const readerIds = chat.member_ids.filter(
    (id) => id !== message.author_id && (chat.read_sequences[id] ?? 0) >= message.sequence,
  );
  return { ...message, status: 'sent', errorCode: null, readerCount: readerIds.length };
}

/** A failed entry has no row, so its message is rebuilt from the command's input. */
async function listFailedMessages(
  { store, userId }: QueryContext,
  chatId: string,
): Promise<MessageWithoutCard[]> {
  const author = await store.get('users', userId);
  if (!author) return [];
  const entries = await listCommandEntries(store, sendTeamMessage);
  return entries.flatMap((entry): MessageWithoutCard[] => {
    const { chat_id, body, attachments, card_id } = entry.input;
    if (entry.status !== 'failed' || chat_id !== chatId) return [];
    return [
      {
        id: entry.client_id,
        author_id: userId,
        created_at: entry.created_at,
        body,
        media: attachments.map((attachment) => createMedia(attachment, author)),
        card_id,
        event: null,
        status: 'failed',
        errorCode: entry.error_code,
        readerCount: 0,
      },
    ];
  });
}
