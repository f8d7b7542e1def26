import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { TextSpan } from '@/components/common/TextSpan';
import { Badge } from '@/components/common/indicators/Badge';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import { useWorkspace } from '@/components/session/contexts';
import { useNow, useToday } from '@/components/session/useNow';
import { MINUTE_MS, getDay } from '@/domain/time';
import { splitAddress } from '@/domain/visits/locations';
import { getVisitEndMs } from '@/domain/visits/visitTime';
import { joinDetails } from '@/i18n/joinDetails';
import type { VisitProps } from './VisitLoader';
import { OnMyWayButton } from './customerText/OnMyWayButton';
import { openNavigation } from './openNavigation';
import { useStopPosition, type StopPosition } from './useRouteStops';
import { useVisitFormatters } from './useVisitFormatters';
import { formatDrive, formatDuration } from './visitText';

export function UpcomingVisitCard({ visit }: VisitProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatVisitCustomer, formatDayAndTime } = useVisitFormatters();
  const contact = useCustomerContact(visit.customer);
  const position = useStopPosition(visit);
  const approach = position.stop?.approach;
  const driveMin = approach?.drive?.duration_min ?? null;
  const name = formatVisitCustomer(visit);
  const isNarrow = useIsNarrowWindow();

  return (
    <SurfaceCard isRaised className="gap-3 p-4">
      <PressableScale
        aria-label={t('next.label', { name, time: formatDayAndTime(visit.start) })}
        onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
        className="gap-1"
      >
        {isNarrow && <VisitTiming visit={visit} />}
        <View className="flex-row items-start gap-2.5">
          <View className="flex-1 gap-0.5">
            {!isNarrow && <VisitTiming visit={visit} />}
            <AppText variant="title" numberOfLines={2}>
              {name}
            </AppText>
            {!!visit.title && (
              <AppText variant="subhead" numberOfLines={2}>
                {visit.title}
              </AppText>
            )}
            <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
              {joinDetails(splitAddress(visit.address).street, approach && formatDrive(driveMin))}
            </AppText>
          </View>
          <DepartureTile {...position} />
        </View>
      </PressableScale>
      <View className="flex-row gap-2">
        <OnMyWayButton
          size="medium"
          className="flex-1"
          customer={visit.customer}
          contact={contact}
          driveMin={driveMin}
        />
        <Button
          size="medium"
          variant="subtle"
          icon="navigate"
          className="flex-1"
          label={t('address.navigate')}
          onPress={() => openNavigation(visit)}
        />
      </View>
      {contact.textDisabledReason !== null && (
        <AppText variant="footnote" color="textSecondary">
          {contact.textDisabledReason}
        </AppText>
      )}
    </SurfaceCard>
  );
}

function VisitTiming({ visit }: VisitProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { timezone } = useWorkspace().organisation;
  const { formatTime, formatDayLabel, formatTimezoneLabel } = useVisitFormatters();
  const minutesUntilStart = Math.ceil((visit.start - useNow()) / MINUTE_MS);
  const isToday = getDay(visit.start, timezone) === useToday();
  const hasStarted = minutesUntilStart <= 0;

  function getRelativeTime(): string {
    if (hasStarted) return t('next.until', { time: formatTime(getVisitEndMs(visit)) });
    if (!isToday) return formatDayLabel(visit.start);
    return t('next.startsIn', { duration: formatDuration(minutesUntilStart) });
  }

  return (
    <View className="mb-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge
        tone={hasStarted ? 'success' : 'accent'}
        label={t(hasStarted ? 'status.now' : 'next.badge')}
      />
      <AppText variant="footnote" color="textSecondary" className="shrink">
        <TextSpan weight="semibold" color="textPrimary">
          {formatTime(visit.start)}
        </TextSpan>
        {` · ${joinDetails(getRelativeTime(), formatTimezoneLabel(visit.start))}`}
      </AppText>
    </View>
  );
}

/** Shows when to leave, or the stop's number while the drive is unknown. */
function DepartureTile({ stop, stopCount }: StopPosition): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { formatClockTime } = useVisitFormatters();
  const nowMs = useNow();
  if (!stop) return null;
  const leaveByMs = stop.approach?.leaveByMs;
  const isDue = !!leaveByMs && leaveByMs <= nowMs;
  const color = isDue ? 'warning' : 'accent';
  return (
    <View
      className={`min-h-[92px] min-w-[86px] items-center justify-center gap-0.5 rounded-bubble p-2 ${isDue ? 'bg-warning-subtle' : 'bg-accent-subtle'}`}
    >
      <Icon name={leaveByMs ? 'car' : 'location'} color={color} />
      <AppText variant="caption" color={color}>
        {t(leaveByMs ? 'next.leaveBy' : 'next.stop')}
      </AppText>
      <AppText variant="title" color={color}>
        {leaveByMs
          ? formatClockTime(leaveByMs)
          : t('next.stopOf', { number: stop.number, total: stopCount })}
      </AppText>
    </View>
  );
}
