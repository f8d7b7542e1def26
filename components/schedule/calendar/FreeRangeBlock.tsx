import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import type { TimeRange } from '@/domain/time';
import { getOffsetMinutes } from '@/domain/visits/calendarLayout';
import { useCalendarScale } from './useCalendarScale';

const VERTICAL_INSET = 5;
/** The later hours of a longer gap stay uncovered, so that a tap on one books that hour. */
const MAX_BLOCK_MIN = 90;

interface FreeRangeBlockProps {
  range: TimeRange;
  dayRange: TimeRange;
  width: number;
  onBook: (start: number) => void;
}

export function FreeRangeBlock({
  range,
  dayRange,
  width,
  onBook,
}: FreeRangeBlockProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatClockTime } = useVisitFormatters();
  const { pointsPerMinute } = useCalendarScale();
  const blockMin = Math.min(getOffsetMinutes(range.endMs, range), MAX_BLOCK_MIN);
  const label = t('calendar.free', {
    range: `${formatClockTime(range.startMs)}–${formatClockTime(range.endMs)}`,
  });
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onBook(range.startMs)}
      className="absolute flex-row items-center justify-center gap-1.5 rounded-input border border-dashed border-border-strong bg-surface px-2"
      style={{
        width,
        top: getOffsetMinutes(range.startMs, dayRange) * pointsPerMinute + VERTICAL_INSET,
        height: blockMin * pointsPerMinute - 2 * VERTICAL_INSET,
      }}
    >
      <Icon name="add-circle-outline" size={18} />
      <AppText variant="footnote" weight="semibold" color="textSecondary" className="shrink">
        {label}
      </AppText>
    </PressableScale>
  );
}
