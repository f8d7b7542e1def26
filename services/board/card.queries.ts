import { getOnboardingCardId } from '@/domain/board/onboarding';
import { getFirstStage } from '@/domain/board/stages';
import { addNote } from '@/domain/commands/board/addNote';
import type { HistoryEvent, Note } from '@/domain/documents';
import { countFiles } from '@/services/files/files.queries';
import { listCommandEntries } from '@/services/outbox/outboxEntries';
import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery } from '@/services/store/defineQuery';
import { listBoardRows, type BoardRow } from './boardRows';
import { joinCardRows, type CardRow } from './cardRows';

export interface CardDetails extends CardRow {
  board: BoardRow;
  onboardingCard: CardRow | null;
  /** True if `startOnboarding` creates a card once this one is won. */
  canStartOnboarding: boolean;
}

export interface NoteEntry {
  type: 'note';
  id: string;
  at: number;
  note: Note;
  /** Null if the note is not a reply, or its parent has been deleted. */
  parent: Note | null;
}

export type ThreadEntry = NoteEntry | { type: 'move'; id: string; at: number; event: HistoryEvent };

export async function readCardDetails(
  store: StoreReader,
  cardId: string,
): Promise<CardDetails | null> {
  const cardsById = await store.getMany('cards', [cardId, getOnboardingCardId(cardId)]);
  const rows = await joinCardRows(store, [...cardsById.values()]);
  const card = rows.find(({ id }) => id === cardId);
  const onboardingCard = rows.find(({ id }) => id !== cardId) ?? null;
  const boards = await listBoardRows(store);
  const board = boards.find(({ id }) => id === card?.board_id);
  if (!card || !board) return null;

  const onboardingStages = boards.find(({ kind }) => kind === 'onboarding')?.stages ?? [];
  const canStartOnboarding =
    board.kind === 'sales' && !onboardingCard && getFirstStage(onboardingStages) !== null;
  return { ...card, board, onboardingCard, canStartOnboarding };
}

/** Null for a null `cardId` or a deleted card. */
export const cardDetailsQuery = defineQuery({
  name: 'cardDetails',
  tables: ['boards', 'stages', 'cards', 'customers'],
  run: async ({ store }, cardId: string | null): Promise<CardDetails | null> =>
    cardId === null ? null : readCardDetails(store, cardId),
});

export const cardCountsQuery = defineQuery({
  name: 'cardCounts',
  tables: ['todos', 'files', 'visits'],
  async run({ store }, cardId: string): Promise<{ openTodoCount: number; fileCount: number }> {
    return {
      openTodoCount: await store.count(
        'todos',
        `WHERE data ->> 'card_id' = ? AND NOT data ->> 'done'`,
        [cardId],
      ),
      fileCount: await countFiles(store, { card_id: cardId }),
    };
  },
});

/** The card's notes and stage moves, oldest first. */
export const cardThreadQuery = defineQuery({
  name: 'cardThread',
  tables: ['notes', 'history_events'],
  async run({ store }, cardId: string): Promise<ThreadEntry[]> {
    const notes = await store.list(
      'notes',
      `WHERE data ->> 'card_id' = ? ORDER BY data ->> 'created_at'`,
      [cardId],
    );
    const moves = await store.list(
      'history_events',
      `WHERE data ->> 'card_id' = ? AND data ->> 'kind' IN ('stage_moved', 'stage_move_undone')`,
      [cardId],
    );
    const notesById = new Map(notes.map((note) => [note.id, note]));
    return [
      ...moves.map((event): ThreadEntry => ({ type: 'move', id: event.id, at: event.at, event })),
      ...notes.map((note): ThreadEntry => ({
        type: 'note',
        id: note.id,
        at: note.created_at,
        note,
        parent: notesById.get(note.parent_id ?? '') ?? null,
      })),
    ].sort((first, second) => first.at - second.at);
  },
});

export const failedNoteCountQuery = defineQuery({
  name: 'failedNoteCount',
  tables: ['outbox'],
  async run({ store }, cardId: string): Promise<number> {
    const entries = await listCommandEntries(store, addNote);
    return entries.filter(({ status, input }) => status === 'failed' && input.card_id === cardId)
      .length;
  },
});
