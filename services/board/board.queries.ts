import { getFirstStage } from '@/domain/board/stages';
import type { Stage } from '@/domain/documents';
import type { TableName } from '@/services/store/StoreWriter';
import { defineQuery } from '@/services/store/defineQuery';
import { findSalesBoard, listBoardRows, type BoardRow } from './boardRows';
import {
  buildFilterConditions,
  joinCardRows,
  listStageCards,
  listStageTotals,
  sumCardTotals,
  type CardFilter,
  type CardRow,
  type CardTotals,
} from './cardRows';

export const CARD_PAGE_SIZE = 12;

const TABLES: TableName[] = ['boards', 'stages', 'cards', 'customers'];
const IS_OPEN = `data ->> 'stage_id' IN (SELECT id FROM stages WHERE data ->> 'kind' = 'open')`;

export interface StageColumn extends CardTotals {
  /** The stage's id. */
  id: string;
  stage: Stage;
  /** The loaded pages. `cardCount` and `valueCents` cover every matching card. */
  cards: CardRow[];
}

export interface BoardContent {
  boards: BoardRow[];
  board: BoardRow;
  columns: StageColumn[];
  openTotals: CardTotals;
}

interface BoardArgument {
  /** Null, or the id of a deleted board, selects the Sales board. */
  boardId: string | null;
  filter: CardFilter;
  /** A stage without an entry loads `CARD_PAGE_SIZE` cards. */
  limitByStageId: Record<string, number>;
}

export interface SalesSummary {
  boardId: string | null;
  leadCount: number;
  openCount: number;
  openValueCents: number;
}

export const boardListQuery = defineQuery({
  name: 'boardList',
  tables: ['boards', 'stages'],
  run: ({ store }): Promise<BoardRow[]> => listBoardRows(store),
});

/** One query for all columns, so that a moved card is never shown in two. Null without a board. */
export const boardContentQuery = defineQuery({
  name: 'boardContent',
  tables: TABLES,
  async run(
    { store },
    { boardId, filter, limitByStageId }: BoardArgument,
  ): Promise<BoardContent | null> {
    const boards = await listBoardRows(store);
    const board = boards.find(({ id }) => id === boardId) ?? findSalesBoard(boards) ?? boards[0];
    if (!board) return null;

    const [totals, ...pages] = await Promise.all([
      listStageTotals(store, board.stages, filter),
      ...board.stages.map(({ id }) =>
        listStageCards(store, id, filter, limitByStageId[id] ?? CARD_PAGE_SIZE),
      ),
    ]);
    const cards = await joinCardRows(store, pages.flat());
    const columns = board.stages.map((stage) => ({
      id: stage.id,
      stage,
      cards: cards.filter((card) => card.stage_id === stage.id),
      ...sumCardTotals(totals.filter(({ stageId }) => stageId === stage.id)),
    }));
    const openTotals = sumCardTotals(columns.filter(({ stage }) => stage.kind === 'open'));
    return { boards, board, columns, openTotals };
  },
});

/** The first stage of the Sales board. Null if there is none. */
export const leadsQuery = defineQuery({
  name: 'leads',
  tables: TABLES,
  async run(
    { store },
    { filter, limit }: { filter: CardFilter; limit: number },
  ): Promise<StageColumn | null> {
    const stage = getFirstStage(findSalesBoard(await listBoardRows(store))?.stages ?? []);
    if (!stage) return null;
    return {
      id: stage.id,
      stage,
      cards: await joinCardRows(store, await listStageCards(store, stage.id, filter, limit)),
      ...sumCardTotals(await listStageTotals(store, [stage], filter)),
    };
  },
});

export const salesSummaryQuery = defineQuery({
  name: 'salesSummary',
  tables: ['boards', 'stages', 'cards'],
  async run({ store }): Promise<SalesSummary> {
    const board = findSalesBoard(await listBoardRows(store));
    const openStages = board?.stages.filter((stage) => stage.kind === 'open') ?? [];
    const totals = await listStageTotals(store, openStages);
    const openTotals = sumCardTotals(totals);
    const leadStageId = getFirstStage(openStages)?.id;
    return {
      boardId: board?.id ?? null,
      leadCount: totals.find(({ stageId }) => stageId === leadStageId)?.cardCount ?? 0,
      openCount: openTotals.cardCount,
      openValueCents: openTotals.valueCents,
    };
  },
});

/** The customer's open cards, newest first, so the first is the one that `findOpenCard` returns. */
export const openCardsQuery = defineQuery({
  name: 'openCards',
  tables: TABLES,
  async run({ store }, customerId: string | null): Promise<CardRow[]> {
    const cards = await store.list(
      'cards',
      `WHERE data ->> 'customer_id' = ? ORDER BY data ->> 'created_at' DESC`,
      [customerId],
    );
    return (await joinCardRows(store, cards)).filter((card) => card.stage.kind === 'open');
  },
});

/** Cards on any board: open ones first, then the most recently moved. */
export const cardSearchQuery = defineQuery({
  name: 'cardSearch',
  tables: TABLES,
  async run({ store }, { text, limit }: { text: string; limit: number }): Promise<CardRow[]> {
    const { sql, parameters } = buildFilterConditions({ text });
    const cards = await store.list(
      'cards',
      `WHERE true ${sql} ORDER BY ${IS_OPEN} DESC, data ->> 'stage_entered_at' DESC LIMIT ?`,
      [...parameters, limit],
    );
    return joinCardRows(store, cards);
  },
});
