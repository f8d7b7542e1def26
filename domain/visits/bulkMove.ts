import type { Visit } from '@/domain/documents';
import { addDays, getDay, getInstant, getMinuteOfDay } from '@/domain/time';
import { findOverlappingVisits } from './visitTime';

export interface MoveTarget {
  dayOffset: number;
  /** Null keeps each visit's assignee. */
  assigneeId: string | null;
}

export interface PlannedMove<Item extends Visit> {
  visit: Item;
  movedVisit: Item;
  /** The visits that `movedVisit` would overlap, other moved ones included. */
  overlaps: Item[];
}

/** Plans moving `visits` by whole days, each at its wall-clock time, among `existingVisits`. */
export function planMoves<Item extends Visit>(
  visits: Item[],
  existingVisits: Item[],
  { dayOffset, assigneeId }: MoveTarget,
  timezone: string,
): PlannedMove<Item>[] {
  const moves = visits.map((visit) => ({
    visit,
    movedVisit: {
      ...visit,
      start: shiftByDays(visit.start, dayOffset, timezone),
      assignee_id: assigneeId ?? visit.assignee_id,
    },
  }));
  const resultingVisits = [
    ...existingVisits.filter(({ id }) => !visits.some((visit) => visit.id === id)),
    ...moves.map((move) => move.movedVisit),
  ];
  return moves.map((move) => ({
    ...move,
    overlaps: findOverlappingVisits(move.movedVisit, resultingVisits),
  }));
}

function shiftByDays(instantMs: number, dayOffset: number, timezone: string): number {
  if (dayOffset === 0) return instantMs;
  const day = addDays(getDay(instantMs, timezone), dayOffset);
  return getInstant(day, getMinuteOfDay(instantMs, timezone), timezone);
}
