import type { Call, Card, Conversation, Message, Note, Review, Visit } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';

export type TimelineEntry = { id: string; at: number } & (
  | { kind: 'message'; message: Message; number: string }
  | { kind: 'call'; call: Call }
  | { kind: 'visit_booked' | 'visit_closed'; visit: Visit }
  | { kind: 'card'; card: Card; isOnboarding: boolean }
  | { kind: 'note'; note: Note }
  | { kind: 'review'; review: Review }
);

const OF_CUSTOMER = `WHERE data ->> 'customer_id' = ?`;
const ON_LINES = `data ->> 'line_id' IN (SELECT value FROM json_each(?))`;
const NEWEST_FIRST = `ORDER BY data ->> 'created_at' DESC LIMIT ?`;

export async function listConversations(
  store: StoreReader,
  customerId: string,
  lineIds: string[],
): Promise<Conversation[]> {
  const conversations = await store.list('conversations', OF_CUSTOMER, [customerId]);
  return conversations.filter((conversation) => lineIds.includes(conversation.line_id));
}

export async function listMessageEntries(
  store: StoreReader,
  { id, number }: Conversation,
  limit: number,
): Promise<TimelineEntry[]> {
  const messages = await store.list(
    'messages',
    `WHERE data ->> 'conversation_id' = ? ${NEWEST_FIRST}`,
    [id, limit],
  );
  return messages.map((message) => ({
    kind: 'message',
    id: `message:${message.id}`,
    at: message.created_at,
    message,
    number,
  }));
}

export async function listCallEntries(
  store: StoreReader,
  customerId: string,
  lineIds: string[],
  limit: number,
): Promise<TimelineEntry[]> {
  const calls = await store.list(
    'calls',
    `${OF_CUSTOMER} AND ${ON_LINES} AND data ->> 'status' != 'ringing'
     ORDER BY data ->> 'started_at' DESC LIMIT ?`,
    [customerId, JSON.stringify(lineIds), limit],
  );
  return calls.map((call) => ({ kind: 'call', id: `call:${call.id}`, at: call.started_at, call }));
}

export async function listVisitEntries(
  store: StoreReader,
  customerId: string,
): Promise<TimelineEntry[]> {
  const visits = await store.list('visits', OF_CUSTOMER, [customerId]);
  return visits.flatMap((visit): TimelineEntry[] => {
    const booked = {
      kind: 'visit_booked',
      id: `booked:${visit.id}`,
      at: visit.created_at,
      visit,
    } as const;
    if (visit.status === 'scheduled') return [booked];
    // A visit can be cancelled before its start, and can be entered after it.
    const at = Math.max(visit.created_at, Math.min(visit.start, visit.updated_at));
    return [{ kind: 'visit_closed', id: `closed:${visit.id}`, at, visit }, booked];
  });
}

export async function listCardEntries(
  store: StoreReader,
  customerId: string,
  limit: number,
): Promise<TimelineEntry[]> {
  const cards = await store.list('cards', OF_CUSTOMER, [customerId]);
  const boards = await store.getMany(
    'boards',
    cards.map((card) => card.board_id),
  );
  const notes = await store.list(
    'notes',
    `WHERE data ->> 'card_id' IN (SELECT value FROM json_each(?)) ${NEWEST_FIRST}`,
    [JSON.stringify(cards.map((card) => card.id)), limit],
  );
  return [
    ...notes.map((note): TimelineEntry => ({
      kind: 'note',
      id: `note:${note.id}`,
      at: note.created_at,
      note,
    })),
    ...cards.map((card): TimelineEntry => ({
      kind: 'card',
      id: `card:${card.id}`,
      at: card.created_at,
      card,
      isOnboarding: boards.get(card.board_id)?.kind === 'onboarding',
    })),
  ];
}

export async function listReviewEntries(
  store: StoreReader,
  customerId: string,
): Promise<TimelineEntry[]> {
  const reviews = await store.list('reviews', OF_CUSTOMER, [customerId]);
  return reviews.map((review) => ({
    kind: 'review',
    id: `review:${review.id}`,
    at: review.created_at,
    review,
  }));
}
