import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useWorkspace } from '@/components/session/contexts';
import type { Visit } from '@/domain/documents';
import { formatInstant, type TimeRange } from '@/domain/time';
import { getOffsetMinutes, listBookingSlots, listHourStarts } from '@/domain/visits/calendarLayout';
import { useCalendarScale } from './useCalendarScale';

interface GridProps {
  dayRange: TimeRange;
}

export function HourLabels({ dayRange }: GridProps): ReactElement {
  const { timezone } = useWorkspace().organisation;
  const { pointsPerMinute, gutterWidth } = useCalendarScale();
  return (
    <View aria-hidden className="-mt-2 items-end pr-2.5" style={{ width: gutterWidth }}>
      {listHourStarts(dayRange).map((startMs) => (
        <AppText
          key={startMs}
          variant="caption"
          color="textSecondary"
          style={{ height: 60 * pointsPerMinute }}
        >
          {formatInstant(startMs, timezone, 'h a')}
        </AppText>
      ))}
    </View>
  );
}

interface BookingSlotsProps extends GridProps {
  visits: Visit[];
  onBook: (start: number) => void;
}

/** The grid lines. Each slot is a button that books a visit at its start. */
export function BookingSlots({ dayRange, visits, onBook }: BookingSlotsProps): ReactElement[] {
  const { t } = useTranslation('schedule');
  const { formatTime } = useVisitFormatters();
  const { pointsPerMinute } = useCalendarScale();
  const hourStarts = listHourStarts(dayRange);
  return listBookingSlots(visits, dayRange).map((slot) => (
    <Pressable
      key={slot.startMs}
      role="button"
      aria-label={t('calendar.bookAt', { time: formatTime(slot.startMs) })}
      onPress={() => onBook(slot.startMs)}
      className={`border-border active:bg-accent-subtle ${hourStarts.includes(slot.startMs) ? 'border-t' : ''}`}
      style={{ height: getOffsetMinutes(slot.endMs, slot) * pointsPerMinute }}
    />
  ));
}

export function NowLine({ dayRange, nowMs }: GridProps & { nowMs: number }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTime, formatClockTime } = useVisitFormatters();
  const { pointsPerMinute } = useCalendarScale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('calendar.now', { time: formatTime(nowMs) })}
      className="absolute left-2.5 right-0 -mt-5 h-10 flex-row items-center"
      style={{ top: getOffsetMinutes(nowMs, dayRange) * pointsPerMinute, pointerEvents: 'none' }}
    >
      <View className="min-w-11 items-center rounded-pill bg-danger-solid px-1.5 py-0.5">
        <AppText variant="caption" weight="bold" color="onPrimary">
          {formatClockTime(nowMs)}
        </AppText>
      </View>
      <View className="h-0.5 flex-1 bg-danger-solid" />
    </View>
  );
}
