import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Board, Card, Stage, Visit } from '@/domain/documents';
import { DAY_MS } from '@/domain/time';

/** An open card is highlighted from this many days in one stage. */
export const STAGE_WARNING_DAY_COUNT = 7;

export function getDaysInStage(card: Pick<Card, 'stage_entered_at'>, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - card.stage_entered_at) / DAY_MS));
}

export function sortByPosition<Item extends { id: string; position: number }>(
  items: Item[],
): Item[] {
  return [...items].sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the stage in which new cards start. */
export function getFirstStage(stages: Stage[]): Stage | null {
  return sortByPosition(stages).find((stage) => stage.kind === 'open') ?? null;
}

export async function findFirstStage(
  transaction: DocumentTransaction,
  boardId: string,
): Promise<Stage | null> {
  return getFirstStage(await transaction.find('stages', { board_id: boardId }));
}

/** Returns the first stage of the first board of `kind`. */
export async function findDefaultStage(
  transaction: DocumentTransaction,
  kind: Board['kind'],
): Promise<Stage | null> {
  const [board] = sortByPosition(await transaction.find('boards', { kind }));
  return board ? findFirstStage(transaction, board.id) : null;
}

/** Returns the stage that matches a visit's `outcome`, or null if the card has no reason to move. */
export function getOutcomeStage(
  stages: Stage[],
  currentStage: Stage,
  outcome: Visit['outcome'],
): Stage | null {
  if (outcome === currentStage.kind) return null;
  if (outcome === 'follow_up' && currentStage.kind !== 'open') {
    // The customer is still deciding, so a closed card can return to the last open stage.
    return (
      sortByPosition(stages)
        .filter((stage) => stage.kind === 'open')
        .at(-1) ?? null
    );
  }
  const isMatch = (stage: Stage): boolean =>
    outcome === 'follow_up'
      ? stage.kind === 'open' && stage.position > currentStage.position
      : stage.kind === outcome;
  return sortByPosition(stages).find(isMatch) ?? null;
}
