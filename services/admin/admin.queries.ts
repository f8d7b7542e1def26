import type { Board, Stage } from '@/domain/documents';
import { listBoardRows } from '@/services/board/boardRows';
import { listStageTotals } from '@/services/board/cardRows';
import { defineQuery } from '@/services/store/defineQuery';

export interface StageSummary extends Stage {
  cardCount: number;
}

export interface BoardSummary extends Board {
  stages: StageSummary[];
}

/** What Admin settings need beside the workspace. */
export interface AdminSettings {
  /** A line without members has no entry. */
  memberIdsByLineId: Record<string, string[]>;
  boards: BoardSummary[];
}

export interface OpenWorkCounts {
  visitCount: number;
  todoCount: number;
  cardCount: number;
}

interface SetupProgress {
  hasLineMember: boolean;
  hasCustomer: boolean;
  hasQuoteRequest: boolean;
}

export function countCards(stages: StageSummary[]): number {
  return stages.reduce((total, { cardCount }) => total + cardCount, 0);
}

export const adminSettingsQuery = defineQuery({
  name: 'adminSettings',
  tables: ['line_assignments', 'boards', 'stages', 'cards'],
  async run({ store }): Promise<AdminSettings> {
    const memberIdsByLineId: Record<string, string[]> = {};
    for (const { line_id, user_id } of await store.list('line_assignments')) {
      (memberIdsByLineId[line_id] ??= []).push(user_id);
    }
    const boardRows = await listBoardRows(store);
    const totals = await listStageTotals(
      store,
      boardRows.flatMap(({ stages }) => stages),
    );
    const boards = boardRows.map((board) => ({
      ...board,
      stages: board.stages.map((stage) => ({
        ...stage,
        cardCount: totals.find(({ stageId }) => stageId === stage.id)?.cardCount ?? 0,
      })),
    }));
    return { memberIdsByLineId, boards };
  },
});

/** Counts the open visits and to-dos assigned to `userId`, and the open cards that they own. */
export const openWorkCountsQuery = defineQuery({
  name: 'openWorkCounts',
  tables: ['visits', 'todos', 'cards', 'stages'],
  run: async ({ store }, userId: string): Promise<OpenWorkCounts> => ({
    visitCount: await store.count(
      'visits',
      `WHERE data ->> 'assignee_id' = ? AND data ->> 'status' = 'scheduled'`,
      [userId],
    ),
    todoCount: await store.count(
      'todos',
      `WHERE data ->> 'assignee_id' = ? AND data ->> 'done' = 0`,
      [userId],
    ),
    cardCount: await store.count(
      'cards',
      `WHERE data ->> 'stage_id' IN (SELECT id FROM stages WHERE data ->> 'kind' = 'open')
       AND data ->> 'owner_id' = ?`,
      [userId],
    ),
  }),
});

export const setupProgressQuery = defineQuery({
  name: 'setupProgress',
  tables: ['line_assignments', 'customers', 'cards'],
  run: async ({ store }): Promise<SetupProgress> => ({
    hasLineMember: (await store.count('line_assignments')) > 0,
    hasCustomer: (await store.count('customers')) > 0,
    hasQuoteRequest: (await store.count('cards', `WHERE data ->> 'source' = 'website'`)) > 0,
  }),
});
