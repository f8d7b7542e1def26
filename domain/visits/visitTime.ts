import { z } from 'zod';
import type { Visit } from '@/domain/documents';
import { MINUTE_MS } from '@/domain/time';

const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 480;
export const DEFAULT_DURATION_MIN = 60;

/** "Tue, Jan 12 at 9:00 AM". Texts name the date, as "tomorrow" is wrong once it is read late. */
export const VISIT_TIME_PATTERN = "EEE, MMM d 'at' h:mm a";

export const durationSchema = z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN);

export type VisitTime = Pick<Visit, 'start' | 'duration_min'>;

/** A visit, or a proposed one, in an assignee's calendar. A proposed new visit has no `id`. */
export type VisitSlot = VisitTime & Pick<Visit, 'assignee_id'> & { id?: string };

export function getVisitEndMs({ start, duration_min }: VisitTime): number {
  return start + duration_min * MINUTE_MS;
}

export function isSameTime(first: VisitTime, second: VisitTime): boolean {
  return first.start === second.start && first.duration_min === second.duration_min;
}

export function needsOutcome(visit: Visit, nowMs: number): boolean {
  return visit.status === 'scheduled' && getVisitEndMs(visit) < nowMs;
}

/** True for a scheduled visit that is in progress or has not started. */
export function isUpcoming(visit: Visit, nowMs: number): boolean {
  return visit.status === 'scheduled' && !needsOutcome(visit, nowMs);
}

export function getOverlapMinutes(first: VisitTime, second: VisitTime): number {
  const overlapMs =
    Math.min(getVisitEndMs(first), getVisitEndMs(second)) - Math.max(first.start, second.start);
  return Math.max(0, Math.ceil(overlapMs / MINUTE_MS));
}

/** Returns the other scheduled visits of the slot's assignee that share any time with `slot`. */
export function findOverlappingVisits<Item extends Visit>(slot: VisitSlot, visits: Item[]): Item[] {
  return visits.filter(
    (visit) =>
      visit.id !== slot.id &&
      visit.status === 'scheduled' &&
      visit.assignee_id === slot.assignee_id &&
      getOverlapMinutes(slot, visit) > 0,
  );
}

export function roundUpToMinutes(instantMs: number, stepMin: number): number {
  const stepMs = stepMin * MINUTE_MS;
  return Math.ceil(instantMs / stepMs) * stepMs;
}

/** Reads a typed number of minutes, such as "45" or "45 min". Returns null outside 15 to 480. */
export function parseDurationMinutes(text: string): number | null {
  const digits = /^(\d+)\s*(m|mins?|minutes?)?$/i.exec(text.normalize('NFKC').trim())?.[1];
  return durationSchema.safeParse(Number(digits)).data ?? null;
}
