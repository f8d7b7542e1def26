import { sortByPosition } from '@/domain/board/stages';
import type { Board, Stage } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';

export interface BoardRow extends Board {
  stages: Stage[];
}

/** Boards and their stages, each in the admin's order. */
export async function listBoardRows(store: StoreReader): Promise<BoardRow[]> {
  const [boards, stages] = await Promise.all([store.list('boards'), store.list('stages')]);
  return sortByPosition(boards).map((board) => ({
    ...board,
    stages: sortByPosition(stages.filter((stage) => stage.board_id === board.id)),
  }));
}

export function findSalesBoard(boards: BoardRow[]): BoardRow | undefined {
  return boards.find((board) => board.kind === 'sales');
}
