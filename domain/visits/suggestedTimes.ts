import type { Visit } from '@/domain/documents';
import { MINUTE_MS, addDays, getDayRange, getInstant, type TimeRange } from '@/domain/time';
import { findDrive, getLeg, type Coordinates, type DrivesByLeg, type Leg } from './locations';
import { listRouteVisits } from './route';
import { getVisitEndMs, roundUpToMinutes } from './visitTime';

export const SEARCH_DAY_COUNT = 14;
const WORKDAY_START_MINUTE = 8 * 60;
const WORKDAY_END_MINUTE = 18 * 60;
const MIN_NOTICE_MS = 10 * MINUTE_MS;
const WEEKEND_DAYS = [0, 6];
const SUGGESTION_COUNT = 3;
const MAX_GAP_COUNT = 8;
/** Reserved for a drive whose duration is unknown. */
const ASSUMED_DRIVE_MIN = 20;

export interface ScheduleGap extends TimeRange {
  previousVisit: Visit | null;
  nextVisit: Visit | null;
}

export interface SuggestedTime {
  start: number;
  /** The drive from the previous visit; null when there is none or it is unknown. */
  driveMin: number | null;
  isFirstStop: boolean;
}

interface GapSearch {
  firstDay: string;
  nowMs: number;
  timezone: string;
  durationMin: number;
}

/** Returns the first gaps in one assignee's working hours that are at least `durationMin` long. */
export function findScheduleGaps(visits: Visit[], search: GapSearch): ScheduleGap[] {
  return Array.from({ length: SEARCH_DAY_COUNT }, (_, index) => addDays(search.firstDay, index))
    .flatMap((day) => listDayGaps(visits, day, search))
    .filter(({ startMs, endMs }) => endMs - startMs >= search.durationMin * MINUTE_MS)
    .slice(0, MAX_GAP_COUNT);
}

/** A weekend day counts as a working day only if it already has a visit. */
function listDayGaps(visits: Visit[], day: string, { nowMs, timezone }: GapSearch): ScheduleGap[] {
  const dayRange = getDayRange(day, timezone);
  const dayVisits = listRouteVisits(visits).filter(
    (visit) => visit.start < dayRange.endMs && getVisitEndMs(visit) > dayRange.startMs,
  );
  if (dayVisits.length === 0 && WEEKEND_DAYS.includes(new Date(day).getUTCDay())) return [];

  const openMs = Math.max(nowMs + MIN_NOTICE_MS, getInstant(day, WORKDAY_START_MINUTE, timezone));
  const closeMs = getInstant(day, WORKDAY_END_MINUTE, timezone);
  return [...dayVisits, null].map((nextVisit, index) => ({
    startMs: Math.max(openMs, ...dayVisits.slice(0, index).map(getVisitEndMs)),
    endMs: Math.min(closeMs, nextVisit?.start ?? closeMs),
    previousVisit: dayVisits[index - 1] ?? null,
    nextVisit,
  }));
}

/** Returns the legs to `site` from the visit before each gap, and on to the visit after it. */
export function listGapLegs(gaps: ScheduleGap[], site: Coordinates | null): Leg[] {
  return gaps
    .flatMap((gap) => [getLeg(gap.previousVisit, site), getLeg(site, gap.nextVisit)])
    .filter((leg) => leg !== null);
}

/** Returns the earliest start in each of the first three gaps that also fit both drives. */
export function suggestTimes(
  gaps: ScheduleGap[],
  { site, durationMin }: { site: Coordinates | null; durationMin: number },
  drives: DrivesByLeg,
): SuggestedTime[] {
  return gaps
    .flatMap(({ startMs, endMs, previousVisit, nextVisit }) => {
      const driveMin = findDrive(drives, previousVisit, site)?.duration_min ?? null;
      const onwardDriveMin = findDrive(drives, site, nextVisit)?.duration_min;
      const inboundMin = previousVisit ? (driveMin ?? ASSUMED_DRIVE_MIN) : 0;
      const outboundMin = nextVisit ? (onwardDriveMin ?? ASSUMED_DRIVE_MIN) : 0;
      const start = roundUpToMinutes(startMs + inboundMin * MINUTE_MS, 15);
      const hasRoom = start + (durationMin + outboundMin) * MINUTE_MS <= endMs;
      return hasRoom ? { start, driveMin, isFirstStop: previousVisit === null } : [];
    })
    .slice(0, SUGGESTION_COUNT);
}
