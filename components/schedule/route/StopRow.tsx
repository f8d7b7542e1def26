import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PressableScale } from '@/components/common/PressableScale';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { getStatusLabel, type StatusLabel } from '@/components/schedule/visitText';
import { useNow } from '@/components/session/useNow';
import { TONES } from '@/constants/tones';
import { splitAddress } from '@/domain/visits/locations';
import type { RouteStop } from '@/domain/visits/route';
import { joinDetails } from '@/i18n/joinDetails';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { StopMarker } from './StopMarker';

interface StopRowProps {
  stop: RouteStop<VisitWithCustomer>;
  isLast: boolean;
}

export function StopRow({ stop, isLast }: StopRowProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatVisitCustomer, formatVisitTime } = useVisitFormatters();
  const status = useStopStatus(stop);
  const lineClassName = useIsNarrowWindow() ? '' : 'flex-row items-center justify-between gap-2';
  const { visit, number, state } = stop;
  const name = formatVisitCustomer(visit);
  const time = formatVisitTime(visit);
  const isNext = state === 'next';

  return (
    <PressableScale
      aria-label={joinDetails(
        t('route.stopLabel', { number, name }),
        time,
        visit.address,
        status?.label,
      )}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      className={`min-h-[54px] flex-row gap-2.5 rounded-input px-2 ${isNext ? 'bg-accent-subtle' : ''}`}
    >
      <View className="w-7 items-center">
        <View className={`w-0.5 flex-1 ${number === 1 || isNext ? '' : 'bg-border'}`} />
        <StopMarker label={String(number)} state={state} />
        <View className={`w-0.5 flex-1 ${isLast || isNext ? '' : 'bg-border'}`} />
      </View>
      <View className="flex-1 justify-center py-2">
        <View className={lineClassName}>
          <AppText variant="label" numberOfLines={1} className="shrink">
            {name}
          </AppText>
          <AppText variant="footnote" weight="semibold" className="shrink-0">
            {time}
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="footnote" color="textSecondary" numberOfLines={2} className="shrink">
            {joinDetails(
              splitAddress(visit.address).street,
              visit.lat === null && t('route.notOnMap'),
            )}
          </AppText>
          {status && (
            <AppText variant="footnote" weight="semibold" color={TONES[status.tone].foreground}>
              {status.label}
            </AppText>
          )}
        </View>
      </View>
    </PressableScale>
  );
}

function useStopStatus({ visit, approach }: RouteStop): StatusLabel | null {
  const { t } = useTranslation('schedule');
  const { formatClockTime } = useVisitFormatters();
  const nowMs = useNow();
  const status = getStatusLabel(visit, nowMs);
  if (status) return status;
  if (visit.start <= nowMs) return { label: t('status.now'), tone: 'accent' };
  if (!approach?.leaveByMs) return null;
  return {
    label: t('route.leaveBy', { time: formatClockTime(approach.leaveByMs) }),
    tone: 'accent',
  };
}
