import { useMemo } from 'react';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useNow } from '@/components/session/useNow';
import type { Visit } from '@/domain/documents';
import { getDay, getDayRange } from '@/domain/time';
import { buildRoute, listRouteLegs, type RouteStop } from '@/domain/visits/route';
import { visitsInRangeQuery } from '@/services/schedule/visits.queries';
import { useDrives } from './useDrives';

const NO_VISITS: Visit[] = [];

export interface StopPosition {
  /** Undefined while loading, and for a cancelled visit. */
  stop: RouteStop | undefined;
  stopCount: number;
}

/** Returns the route through one assignee's visits, and loads its drive times. */
export function useRouteStops<Item extends Visit>(visits: Item[]): RouteStop<Item>[] {
  const nowMs = useNow();
  const { drives } = useDrives(listRouteLegs(visits));
  return useMemo(() => buildRoute(visits, drives, nowMs), [visits, drives, nowMs]);
}

/** Returns where `visit` falls in its assignee's route on the day that it starts. */
export function useStopPosition(visit: Visit): StopPosition {
  const { timezone } = useWorkspace().organisation;
  const { currentData: dayVisits } = useLocalQuery(visitsInRangeQuery, {
    ...getDayRange(getDay(visit.start, timezone), timezone),
    assigneeId: visit.assignee_id,
  });
  const stops = useRouteStops(dayVisits ?? NO_VISITS);
  return { stop: stops.find((stop) => stop.visit.id === visit.id), stopCount: stops.length };
}
