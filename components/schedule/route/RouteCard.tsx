import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useRouteStops } from '@/components/schedule/useRouteStops';
import { useMemberNames } from '@/components/session/useMemberNames';
import { ApproachRow } from './ApproachRow';
import type { DayVisitsProps } from './RouteView';
import { StopRow } from './StopRow';
import { formatRouteSummary } from './formatRouteSummary';

/** One assignee's stops, with the drive between each pair. */
export const RouteCard = memo(function RouteCard({
  assigneeId,
  visits,
  isTeam,
}: DayVisitsProps & { assigneeId: string }): ReactElement {
  const stops = useRouteStops(visits);
  const assigneeName = useMemberNames().getFullName(assigneeId);
  return (
    <SurfaceCard className="mt-2.5 p-1.5">
      {isTeam && (
        <View className="mx-2 mb-1 flex-row items-center gap-2.5 border-b border-border pb-2.5 pt-2">
          <Avatar name={assigneeName} size={28} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText role="heading" variant="headline">
              {assigneeName}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {formatRouteSummary(stops)}
            </AppText>
          </View>
        </View>
      )}
      {stops.map((stop) => (
        <Fragment key={stop.visit.id}>
          {stop.approach && <ApproachRow approach={stop.approach} />}
          <StopRow stop={stop} isLast={stop.number === stops.length} />
        </Fragment>
      ))}
    </SurfaceCard>
  );
});
