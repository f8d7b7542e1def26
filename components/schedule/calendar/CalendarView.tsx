import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, View, useWindowDimensions, type ScrollViewInstance } from 'react-native';
import { useListBottomInset } from '@/components/common/layout/useListBottomInset';
import { useRefreshControl } from '@/components/common/layout/useRefreshControl';
import type { DayVisitsProps } from '@/components/schedule/route/RouteView';
import { useDrives } from '@/components/schedule/useDrives';
import { useWorkspace } from '@/components/session/contexts';
import { useNow } from '@/components/session/useNow';
import { useRefresh } from '@/components/session/useSyncStatus';
import { SCREEN_PADDING } from '@/constants/layout';
import { getDayRange } from '@/domain/time';
import { getOffsetMinutes, layOutVisits, listFreeRanges } from '@/domain/visits/calendarLayout';
import { buildTeamRoutes, listRouteLegs } from '@/domain/visits/route';
import { FreeRangeBlock } from './FreeRangeBlock';
import { BookingSlots, HourLabels, NowLine } from './HourGrid';
import { VisitBlock } from './VisitBlock';
import { useCalendarScale } from './useCalendarScale';

/** Narrower columns could not show a name, so the grid scrolls sideways instead. */
const MIN_COLUMN_WIDTH = 100;
const DEFAULT_FIRST_OFFSET_MIN = 8 * 60;
const LEAD_MIN = 20;
const MAX_PAST_MIN = 3 * 60;

interface CalendarViewProps extends DayVisitsProps {
  day: string;
  onBook: (start: number) => void;
}

export function CalendarView({ day, visits, isTeam, onBook }: CalendarViewProps): ReactElement {
  const { timezone } = useWorkspace().organisation;
  const nowMs = useNow();
  const { pointsPerMinute, gutterWidth } = useCalendarScale();
  const availableWidth = useWindowDimensions().width - gutterWidth - SCREEN_PADDING;
  const paddingBottom = useListBottomInset();
  const refreshControl = useRefreshControl(useRefresh());
  const scrollRef = useRef<ScrollViewInstance>(null);
  const { drives } = useDrives(isTeam ? [] : listRouteLegs(visits));

  const dayRange = useMemo(() => getDayRange(day, timezone), [day, timezone]);
  const blocks = useMemo(() => layOutVisits(visits, dayRange), [visits, dayRange]);
  const stopsByVisitId = new Map(
    buildTeamRoutes(visits, drives, nowMs).map((stop) => [stop.visit.id, stop]),
  );
  const gridWidth = Math.max(
    availableWidth,
    ...blocks.map((block) => block.columnCount * MIN_COLUMN_WIDTH),
  );
  const isToday = nowMs >= dayRange.startMs && nowMs < dayRange.endMs;

  /** Starts at the first visit, unless that would leave today's now line out of view. */
  function scrollToInitialOffset(): void {
    const firstOffsetMin = blocks[0]?.startOffsetMin ?? DEFAULT_FIRST_OFFSET_MIN;
    const nowOffsetMin = getOffsetMinutes(nowMs, dayRange);
    const offsetMin = isToday
      ? Math.max(firstOffsetMin, nowOffsetMin - MAX_PAST_MIN)
      : firstOffsetMin;
    scrollRef.current?.scrollTo({ y: (offsetMin - LEAD_MIN) * pointsPerMinute, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      onContentSizeChange={scrollToInitialOffset}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingTop: 10, paddingBottom }}
    >
      <View className="flex-row">
        <HourLabels dayRange={dayRange} />
        <ScrollView horizontal scrollEnabled={gridWidth > availableWidth} style={{ flex: 1 }}>
          <View className="pb-12" style={{ width: gridWidth + SCREEN_PADDING }}>
            <BookingSlots dayRange={dayRange} visits={visits} onBook={onBook} />
            {listFreeRanges(visits, nowMs).map((range) => (
              <FreeRangeBlock
                key={range.endMs}
                range={range}
                dayRange={dayRange}
                width={gridWidth}
                onBook={onBook}
              />
            ))}
            {blocks.map((block) => (
              <VisitBlock
                key={block.visit.id}
                block={block}
                gridWidth={gridWidth}
                isNext={isToday && stopsByVisitId.get(block.visit.id)?.state === 'next'}
                isTight={stopsByVisitId.get(block.visit.id)?.approach?.isTight ?? false}
                isTeam={isTeam}
              />
            ))}
          </View>
        </ScrollView>
        {isToday && <NowLine dayRange={dayRange} nowMs={nowMs} />}
      </View>
    </ScrollView>
  );
}
