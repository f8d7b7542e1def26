import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Gradient } from '@/components/common/Gradient';
import { PressableScale } from '@/components/common/PressableScale';
import { Badge } from '@/components/common/indicators/Badge';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { getStatusLabel, type StatusLabel } from '@/components/schedule/visitText';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useNow } from '@/components/session/useNow';
import type { CalendarBlock } from '@/domain/visits/calendarLayout';
import { splitAddress } from '@/domain/visits/locations';
import { isUpcoming } from '@/domain/visits/visitTime';
import { joinDetails } from '@/i18n/joinDetails';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { useCalendarScale } from './useCalendarScale';

const BLOCK_GAP = 3;
const MIN_PADDED_BLOCK_MIN = 55;
const MIN_ADDRESS_BLOCK_MIN = 75;
const APPEARANCES = {
  past: { className: 'bg-surface-muted', titleColor: 'textPrimary', detailColor: 'textSecondary' },
  next: { className: 'bg-primary', titleColor: 'onPrimary', detailColor: 'onPrimary' },
  upcoming: { className: 'bg-accent-subtle', titleColor: 'textPrimary', detailColor: 'accent' },
} as const;

interface VisitBlockProps {
  block: CalendarBlock<VisitWithCustomer>;
  gridWidth: number;
  isNext: boolean;
  isTight: boolean;
  isTeam: boolean;
}

export const VisitBlock = memo(function VisitBlock({
  block,
  gridWidth,
  isNext,
  isTight,
  isTeam,
}: VisitBlockProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const nowMs = useNow();
  const { pointsPerMinute } = useCalendarScale();
  const { formatVisitCustomer, formatVisitTime } = useVisitFormatters();
  const { getFullName } = useMemberNames();
  const { visit, startOffsetMin, endOffsetMin, columnIndex, columnCount } = block;
  const blockMin = endOffsetMin - startOffsetMin;
  const columnWidth = (gridWidth + BLOCK_GAP) / columnCount;
  const state = isUpcoming(visit, nowMs) ? 'upcoming' : 'past';
  const { className, titleColor, detailColor } = APPEARANCES[isNext ? 'next' : state];
  const assigneeName = getFullName(visit.assignee_id);

  function getUpcomingLabel(): StatusLabel | null {
    if (isTight) return { label: t('status.tight'), tone: 'warning', icon: 'warning' };
    if (!isNext) return null;
    return { label: t(visit.start <= nowMs ? 'status.now' : 'status.next'), tone: 'selected' };
  }
  const status = getStatusLabel(visit, nowMs) ?? getUpcomingLabel();

  return (
    <PressableScale
      aria-label={joinDetails(
        formatVisitCustomer(visit),
        formatVisitTime(visit),
        visit.title,
        isTeam && assigneeName,
        status?.label,
      )}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      className={`absolute overflow-hidden rounded-input px-3 ${blockMin < MIN_PADDED_BLOCK_MIN ? 'justify-center' : 'py-2.5'} ${className}`}
      style={{
        top: startOffsetMin * pointsPerMinute,
        height: blockMin * pointsPerMinute - BLOCK_GAP,
        left: columnIndex * columnWidth,
        width: columnWidth - BLOCK_GAP,
      }}
    >
      {isNext && <Gradient className="absolute inset-0" />}
      <View className="flex-row items-center gap-1.5">
        {isTeam && <Avatar name={assigneeName} size={22} tone="selected" />}
        <AppText variant="label" color={titleColor} numberOfLines={1} className="flex-1">
          {formatVisitCustomer(visit)}
        </AppText>
        {status && columnCount === 1 && <Badge {...status} />}
      </View>
      <AppText variant="footnote" color={detailColor} numberOfLines={1}>
        {joinDetails(formatVisitTime(visit), columnCount === 1 && visit.title)}
      </AppText>
      {blockMin >= MIN_ADDRESS_BLOCK_MIN && (
        <AppText variant="footnote" color={detailColor} numberOfLines={1}>
          {splitAddress(visit.address).street}
        </AppText>
      )}
    </PressableScale>
  );
});
