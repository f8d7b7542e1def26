import type { Visit } from '@/domain/documents';
import { groupBy } from '@/domain/groupBy';
import { MINUTE_MS } from '@/domain/time';
import { findDrive, getLeg, type Drive, type DrivesByLeg, type Leg } from './locations';
import { getVisitEndMs, isUpcoming } from './visitTime';

/** The journey from the previous stop. */
export interface Approach {
  /** Null when the drive is unknown. */
  drive: Drive | null;
  /** From the end of the previous visit to the start of this one; negative when they overlap. */
  gapMin: number;
  /** True when the gap before an upcoming visit is shorter than the drive. */
  isTight: boolean;
  leaveByMs: number | null;
}

export type StopState = 'past' | 'next' | 'upcoming';

export interface RouteStop<Item extends Visit = Visit> {
  visit: Item;
  /** Starts at 1. */
  number: number;
  state: StopState;
  /** Null for the first stop. */
  approach: Approach | null;
}

/** Returns the visits that are not cancelled, by start time. */
export function listRouteVisits<Item extends Visit>(visits: Item[]): Item[] {
  return visits
    .filter((visit) => visit.status !== 'cancelled')
    .sort((left, right) => left.start - right.start || left.created_at - right.created_at);
}

/** Returns each assignee's route visits, in order of their first visit. */
export function groupByAssignee<Item extends Visit>(visits: Item[]): Map<string, Item[]> {
  return groupBy(listRouteVisits(visits), (visit) => visit.assignee_id);
}

/** Returns a leg for each consecutive pair of one assignee's visits that has coordinates. */
export function listRouteLegs(visits: Visit[]): Leg[] {
  return listRouteVisits(visits).flatMap(
    (visit, index, routeVisits) => getLeg(routeVisits[index - 1], visit) ?? [],
  );
}

/** Builds the route through one assignee's visits of one day. */
export function buildRoute<Item extends Visit>(
  visits: Item[],
  drives: DrivesByLeg,
  nowMs: number,
): RouteStop<Item>[] {
  const routeVisits = listRouteVisits(visits);
  const nextVisit = routeVisits.find((visit) => isUpcoming(visit, nowMs));
  return routeVisits.map((visit, index) => {
    const previousVisit = routeVisits[index - 1];
    const state = isUpcoming(visit, nowMs) ? 'upcoming' : 'past';
    return {
      visit,
      number: index + 1,
      state: visit === nextVisit ? 'next' : state,
      approach: previousVisit ? buildApproach(previousVisit, visit, drives, nowMs) : null,
    };
  });
}

/** Builds each assignee's route, and returns the stops of all of them. */
export function buildTeamRoutes<Item extends Visit>(
  visits: Item[],
  drives: DrivesByLeg,
  nowMs: number,
): RouteStop<Item>[] {
  return [...groupByAssignee(visits).values()].flatMap((routeVisits) =>
    buildRoute(routeVisits, drives, nowMs),
  );
}

function buildApproach(origin: Visit, visit: Visit, drives: DrivesByLeg, nowMs: number): Approach {
  const drive = findDrive(drives, origin, visit);
  const gapMin = Math.floor((visit.start - getVisitEndMs(origin)) / MINUTE_MS);
  const isAhead = visit.status === 'scheduled' && visit.start > nowMs;
  return {
    drive,
    gapMin,
    isTight: isAhead && gapMin < (drive?.duration_min ?? 0),
    leaveByMs: isAhead && drive ? visit.start - drive.duration_min * MINUTE_MS : null,
  };
}

export interface DriveTotal {
  /** The sum of the known drives; null when none is known. */
  durationMin: number | null;
  /** False when at least one drive is unknown. */
  isComplete: boolean;
}

export function getDriveTotal(stops: RouteStop[]): DriveTotal {
  const approaches = stops.flatMap((stop) => stop.approach ?? []);
  const durations = approaches.flatMap(({ drive }) => drive?.duration_min ?? []);
  return {
    durationMin: durations.length > 0 ? durations.reduce((sum, minutes) => sum + minutes) : null,
    isComplete: durations.length === approaches.length,
  };
}
