import type { Board, Stage, User } from '@/domain/documents';

/** An organisation needs an active admin. */
export function isLastAdmin(user: User, users: User[]): boolean {
  return isOnlyMatch(user, users, ({ role, is_active }) => role === 'admin' && is_active);
}

/** New leads need a sales board. */
export function isLastSalesBoard(board: Board, boards: Board[]): boolean {
  return isOnlyMatch(board, boards, ({ kind }) => kind === 'sales');
}

/** New cards need an open stage among `boardStages`. */
export function isLastOpenStage(stage: Stage, boardStages: Stage[]): boolean {
  return isOnlyMatch(stage, boardStages, ({ kind }) => kind === 'open');
}

function isOnlyMatch<Item extends { id: string }>(
  item: Item,
  items: Item[],
  isMatch: (item: Item) => boolean,
): boolean {
  return isMatch(item) && !items.some((other) => other.id !== item.id && isMatch(other));
}
