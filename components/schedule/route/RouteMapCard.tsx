import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useColors } from '@/components/common/theme/useColors';
import { useIsDark } from '@/components/common/theme/useIsDark';
import { useDrives } from '@/components/schedule/useDrives';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useServices } from '@/components/session/contexts';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useNow } from '@/components/session/useNow';
import { SHADOWS } from '@/constants/layout';
import { getCoordinates } from '@/domain/visits/locations';
import { buildTeamRoutes, type RouteStop } from '@/domain/visits/route';
import type { MapLine, MapMarker } from '@/services/schedule/nativeViews';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import type { DayVisitsProps } from './RouteView';
import { StopMarker } from './StopMarker';
import { formatRouteSummary } from './formatRouteSummary';

export const MAP_HEIGHT = 176;
/** Mapbox advises against more marker views than this. */
const MAX_MAP_STOP_COUNT = 100;

export function RouteMapCard({ visits, isTeam }: DayVisitsProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { RouteMap } = useServices().views;
  const colors = useColors();
  const isDark = useIsDark();
  // Each RouteCard loads its own legs when it scrolls into view.
  const { drives, isConfigured } = useDrives([]);
  const stops = buildTeamRoutes(visits, drives, useNow());
  if (stops.length === 0) return null;

  const mapStops = stops.slice(0, MAX_MAP_STOP_COUNT);
  const markers = mapStops.flatMap((stop): MapMarker[] => {
    const coordinates = getCoordinates(stop.visit);
    if (!coordinates) return [];
    const content = <MapStop stop={stop} isTeam={isTeam} />;
    return [{ id: stop.visit.id, position: [coordinates.lng, coordinates.lat], content }];
  });
  const lines = mapStops.flatMap(({ visit, approach }): MapLine[] => {
    if (!approach?.drive) return [];
    const color = approach.isTight ? colors.warningSolid : colors.accent;
    return [{ id: visit.id, path: approach.drive.path, color }];
  });

  return (
    <View className="gap-2.5">
      {RouteMap && markers.length > 0 ? (
        <SurfaceCard className="overflow-hidden" style={{ height: MAP_HEIGHT }}>
          <RouteMap markers={markers} lines={lines} isDark={isDark} />
          <View
            className="absolute left-2.5 top-2.5 max-w-[92%] flex-row items-center gap-1.5 rounded-pill bg-surface px-2.5 py-1.5"
            style={SHADOWS.card}
          >
            <Icon name="car" size={14} color="textPrimary" />
            <AppText variant="caption" weight="semibold" className="shrink">
              {formatRouteSummary(stops)}
            </AppText>
          </View>
        </SurfaceCard>
      ) : (
        <Banner
          tone="accent"
          icon="car"
          title={formatRouteSummary(stops)}
          message={RouteMap ? undefined : t('route.noMap')}
        />
      )}
      {!isConfigured && <Banner tone="neutral" title={t('route.noRouting')} />}
    </View>
  );
}

function MapStop({
  stop: { visit, number, state },
  isTeam,
}: {
  stop: RouteStop<VisitWithCustomer>;
  isTeam: boolean;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatVisitCustomer } = useVisitFormatters();
  const { getFullName } = useMemberNames();
  const [assigneeInitial] = getFullName(visit.assignee_id);
  return (
    <PressableScale
      aria-label={t('route.markerLabel', { name: formatVisitCustomer(visit) })}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      className="h-11 w-11 items-center justify-center"
    >
      {state === 'next' && <View className="absolute inset-0 rounded-pill bg-primary opacity-25" />}
      <View className="rounded-pill bg-on-primary p-0.5">
        <StopMarker label={isTeam ? `${assigneeInitial}${number}` : String(number)} state={state} />
      </View>
    </PressableScale>
  );
}
