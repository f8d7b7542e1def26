import type { Visit } from '@/domain/documents';
import { HOUR_MS, MINUTE_MS, addDays, type TimeRange } from '@/domain/time';
import { listRouteVisits } from './route';
import { getVisitEndMs, roundUpToMinutes } from './visitTime';

/** A shorter visit is drawn this long, which keeps its block large enough to tap. */
const MIN_BLOCK_MIN = 40;
const MIN_FREE_RANGE_MS = 45 * MINUTE_MS;

/** Offsets are elapsed minutes from the start of the day, so they hold on 23- and 25-hour days. */
export interface CalendarBlock<Item extends Visit = Visit> {
  visit: Item;
  startOffsetMin: number;
  endOffsetMin: number;
  columnIndex: number;
  columnCount: number;
}

export function getOffsetMinutes(instantMs: number, dayRange: TimeRange): number {
  return (instantMs - dayRange.startMs) / MINUTE_MS;
}

/** Returns the instant at which each hour of the day starts. */
export function listHourStarts({ startMs, endMs }: TimeRange): number[] {
  const hourCount = Math.ceil((endMs - startMs) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, index) => startMs + index * HOUR_MS);
}

/**
 * Divides the day at each hour and at the end of each visit, so that a slot with any free time
 * starts at a free time.
 */
export function listBookingSlots(visits: Visit[], dayRange: TimeRange): TimeRange[] {
  const visitEnds = listRouteVisits(visits)
    .map(getVisitEndMs)
    .filter((endMs) => endMs > dayRange.startMs && endMs < dayRange.endMs);
  const starts = [...new Set([...listHourStarts(dayRange), ...visitEnds])];
  starts.sort((left, right) => left - right);
  return starts.map((startMs, index) => ({ startMs, endMs: starts[index + 1] ?? dayRange.endMs }));
}

/** Returns Sunday to Saturday of the week that contains `day`. */
export function listWeekDays(day: string): string[] {
  const weekday = new Date(day).getUTCDay();
  return Array.from({ length: 7 }, (_, index) => addDays(day, index - weekday));
}

/** Clips `visits` to the day, and gives those that overlap a column each. */
export function layOutVisits<Item extends Visit>(
  visits: Item[],
  dayRange: TimeRange,
): CalendarBlock<Item>[] {
  const clusters: CalendarBlock<Item>[][] = [];
  for (const visit of listRouteVisits(visits)) {
    const block = createBlock(visit, dayRange);
    const cluster = clusters.at(-1) ?? [];
    const usedColumns = new Set(
      cluster
        .filter((other) => other.endOffsetMin > block.startOffsetMin)
        .map((other) => other.columnIndex),
    );
    while (usedColumns.has(block.columnIndex)) block.columnIndex += 1;
    if (usedColumns.size > 0) cluster.push(block);
    else clusters.push([block]);
  }
  return clusters.flatMap((cluster) => {
    const columnCount = Math.max(...cluster.map((block) => block.columnIndex)) + 1;
    return cluster.map((block) => ({ ...block, columnCount }));
  });
}

function createBlock<Item extends Visit>(visit: Item, dayRange: TimeRange): CalendarBlock<Item> {
  const startOffsetMin = getOffsetMinutes(Math.max(visit.start, dayRange.startMs), dayRange);
  const endOffsetMin = getOffsetMinutes(Math.min(getVisitEndMs(visit), dayRange.endMs), dayRange);
  return {
    visit,
    startOffsetMin,
    endOffsetMin: Math.max(endOffsetMin, startOffsetMin + MIN_BLOCK_MIN),
    columnIndex: 0,
    columnCount: 1,
  };
}

/** Returns the time between `visits` that is after `nowMs` and long enough to offer for booking. */
export function listFreeRanges(visits: Visit[], nowMs: number): TimeRange[] {
  const ranges: TimeRange[] = [];
  let busyUntilMs = nowMs;
  for (const [index, visit] of listRouteVisits(visits).entries()) {
    const startMs = roundUpToMinutes(busyUntilMs, 15);
    if (index > 0 && visit.start - startMs >= MIN_FREE_RANGE_MS) {
      ranges.push({ startMs, endMs: visit.start });
    }
    const blockEndMs = Math.max(getVisitEndMs(visit), visit.start + MIN_BLOCK_MIN * MINUTE_MS);
    busyUntilMs = Math.max(busyUntilMs, blockEndMs);
  }
  return ranges;
}
