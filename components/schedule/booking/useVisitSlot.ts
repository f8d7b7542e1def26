import { useMemo, useState } from 'react';
import { useDrives } from '@/components/schedule/useDrives';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useNow, useToday } from '@/components/session/useNow';
import { DAY_MS, getDay, getDayRange, getInstant, getMinuteOfDay } from '@/domain/time';
import type { Coordinates } from '@/domain/visits/locations';
import {
  SEARCH_DAY_COUNT,
  findScheduleGaps,
  listGapLegs,
  suggestTimes,
  type SuggestedTime,
} from '@/domain/visits/suggestedTimes';
import {
  findOverlappingVisits,
  getVisitEndMs,
  parseDurationMinutes,
  type VisitSlot,
} from '@/domain/visits/visitTime';
import { visitsInRangeQuery, type VisitWithCustomer } from '@/services/schedule/visits.queries';

const FALLBACK_START_MINUTE = 9 * 60;

interface SlotDefaults {
  /** The visit that is being moved, which does not count as busy time. */
  visitId?: string;
  assigneeId: string;
  durationMin: number;
  start?: number;
  day?: string;
}

export interface VisitSlotState {
  slot: Omit<VisitSlot, 'id'>;
  durationText: string;
  isDurationValid: boolean;
  /** False until the duration is valid and the overlaps are known. */
  canSave: boolean;
  /** True when the visit would already have ended. */
  isInPast: boolean;
  overlaps: VisitWithCustomer[];
  suggestions: SuggestedTime[];
  setStart(start: number): void;
  /** Keeps the time of day, and starts the suggestions on `day`. */
  setDay(day: string): void;
  setDurationText(text: string): void;
  setAssigneeId(assigneeId: string): void;
}

/**
 * Holds when a visit is and who goes. A field follows `defaults` until the user changes it, so a
 * teammate's change that syncs meanwhile is kept. Without a start, it is the first free time.
 */
export function useVisitSlot(defaults: SlotDefaults, site: Coordinates | null): VisitSlotState {
  const { timezone } = useWorkspace().organisation;
  const today = useToday();
  const nowMs = useNow();
  const [chosenStart, setStart] = useState<number>();
  const [searchDay, setSearchDay] = useState(defaults.day ?? today);
  const [chosenDurationText, setDurationText] = useState<string>();
  const [chosenAssigneeId, setAssigneeId] = useState<string>();
  const assigneeId = chosenAssigneeId ?? defaults.assigneeId;
  const durationText = chosenDurationText ?? String(defaults.durationMin);
  const typedDurationMin = parseDurationMinutes(durationText);
  const durationMin = typedDurationMin ?? defaults.durationMin;

  const busyVisits = useOtherVisits(assigneeId, searchDay, defaults.visitId);
  const suggestions = useSuggestedTimes(busyVisits, searchDay, durationMin, site);
  const firstFreeTime = suggestions.find(
    ({ start }) => searchDay === today || getDay(start, timezone) === searchDay,
  );
  const start =
    chosenStart ??
    defaults.start ??
    firstFreeTime?.start ??
    getInstant(searchDay, FALLBACK_START_MINUTE, timezone);
  const slot = { start, duration_min: durationMin, assignee_id: assigneeId };
  const nearbyVisits = useOtherVisits(assigneeId, getDay(start, timezone), defaults.visitId);
  const canSave =
    typedDurationMin !== null && busyVisits !== undefined && nearbyVisits !== undefined;

  return {
    slot,
    durationText,
    isDurationValid: typedDurationMin !== null,
    canSave,
    // Until the free times are loaded, `slot` holds a fallback time that may have passed.
    isInPast: canSave && getVisitEndMs(slot) < nowMs,
    overlaps: findOverlappingVisits(slot, nearbyVisits ?? []),
    suggestions,
    setStart,
    setDurationText,
    setAssigneeId,
    setDay(day) {
      setSearchDay(day);
      setStart(getInstant(day, getMinuteOfDay(start, timezone), timezone));
    },
  };
}

/** Returns the assignee's visits from `firstDay` to the end of the search period. */
function useOtherVisits(
  assigneeId: string,
  firstDay: string,
  excludedVisitId: string | undefined,
): VisitWithCustomer[] | undefined {
  const { startMs } = getDayRange(firstDay, useWorkspace().organisation.timezone);
  const { currentData: visits } = useLocalQuery(visitsInRangeQuery, {
    startMs,
    endMs: startMs + (SEARCH_DAY_COUNT + 1) * DAY_MS,
    assigneeId,
  });
  return useMemo(
    () => visits?.filter(({ id }) => id !== excludedVisitId),
    [visits, excludedVisitId],
  );
}

function useSuggestedTimes(
  visits: VisitWithCustomer[] | undefined,
  firstDay: string,
  durationMin: number,
  site: Coordinates | null,
): SuggestedTime[] {
  const { timezone } = useWorkspace().organisation;
  const nowMs = useNow();
  const gaps = useMemo(
    () => (visits ? findScheduleGaps(visits, { firstDay, nowMs, timezone, durationMin }) : []),
    [visits, firstDay, nowMs, timezone, durationMin],
  );
  const { drives } = useDrives(listGapLegs(gaps, site));
  return suggestTimes(gaps, { site, durationMin }, drives);
}
