import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText } from '@/components/common/AppText';
import { SelectionPressable } from '@/components/common/controls/SelectionPressable';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useToday } from '@/components/session/useNow';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { addDays, formatDay, getDayRange } from '@/domain/time';
import { listWeekDays } from '@/domain/visits/calendarLayout';
import { visitCountsQuery } from '@/services/schedule/visits.queries';

const MAX_DOT_COUNT = 4;
const SWIPE_DISTANCE = 30;

interface WeekStripProps {
  selectedDay: string;
  assigneeId: string | null;
  onSelect: (day: string) => void;
}

/** The selected day's week, with a dot for each visit. A swipe moves by one week. */
export function WeekStrip({ selectedDay, assigneeId, onSelect }: WeekStripProps): ReactElement {
  const { timezone } = useWorkspace().organisation;
  const ranges = useMemo(
    () => listWeekDays(selectedDay).map((day) => ({ ...getDayRange(day, timezone), assigneeId })),
    [selectedDay, timezone, assigneeId],
  );
  const { currentData: visitCounts } = useLocalQuery(visitCountsQuery, ranges);
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      // Android's back gesture takes over a swipe that starts at the edge.
      if (!canceled) onSelect(addDays(selectedDay, translationX < 0 ? 7 : -7));
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" className="-mx-2.5 -mb-1 flex-row">
        {listWeekDays(selectedDay).map((day, index) => (
          <DayCell
            key={day}
            day={day}
            visitCount={visitCounts?.[index] ?? 0}
            isSelected={day === selectedDay}
            onPress={() => onSelect(day)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface DayCellProps {
  day: string;
  visitCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ day, visitCount, isSelected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation('schedule');
  const unselectedClassName = day === useToday() ? 'bg-header-control' : '';
  const textProps = {
    color: isSelected ? 'onSelected' : 'onPrimary',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  return (
    <SelectionPressable
      role="radio"
      aria-label={t('week.day', { day: formatDay(day, 'EEEE, MMMM d'), count: visitCount })}
      isSelected={isSelected}
      onPress={onPress}
      className="flex-1 items-center"
    >
      <View
        className={`w-11 items-center overflow-hidden rounded-input py-1.5 ${isSelected ? 'bg-selected' : unselectedClassName}`}
      >
        <AppText variant="caption" {...textProps}>
          {formatDay(day, 'EEE')}
        </AppText>
        <AppText variant="headline" weight={isSelected ? 'bold' : 'semibold'} {...textProps}>
          {formatDay(day, 'd')}
        </AppText>
        <View className="mt-0.5 h-1 flex-row gap-0.5">
          {Array.from({ length: Math.min(visitCount, MAX_DOT_COUNT) }, (_, index) => (
            <View
              key={index}
              className={`h-1 w-1 rounded-pill ${isSelected ? 'bg-on-selected' : 'bg-on-primary'}`}
            />
          ))}
        </View>
      </View>
    </SelectionPressable>
  );
}
