import { randomUUID } from 'node:crypto';
import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { BoardTemplate } from '@/domain/admin/defaultBoards';
import { sortByPosition } from '@/domain/board/stages';
import type { PositionOffset } from '@/domain/requests/admin';

type OrderedCollection = 'boards' | 'stages';

interface OrderedItem {
  id: string;
  position: number;
}

export async function insertBoard(
  transaction: DocumentTransaction,
  boardId: string,
  { stages, ...fields }: BoardTemplate,
): Promise<void> {
  await transaction.create('boards', boardId, fields);
  for (const [position, stage] of stages.entries()) {
    await transaction.create('stages', randomUUID(), { ...stage, board_id: boardId, position });
  }
}

/** Sets each item's `position` to its index in `orderedItems`. */
export async function savePositions(
  transaction: DocumentTransaction,
  collection: OrderedCollection,
  orderedItems: OrderedItem[],
): Promise<void> {
  for (const [position, item] of orderedItems.entries()) {
    if (item.position !== position) await transaction.update(collection, item.id, { position });
  }
}

/** Returns `items` in order, with `itemId` moved by `offset` unless it is already at that end. */
export function moveItem(
  items: OrderedItem[],
  itemId: string,
  offset: PositionOffset,
): OrderedItem[] {
  const orderedItems = sortByPosition(items);
  const index = orderedItems.findIndex(({ id }) => id === itemId);
  const movedItems = orderedItems.splice(index, 1);
  orderedItems.splice(Math.max(index + offset, 0), 0, ...movedItems);
  return orderedItems;
}
