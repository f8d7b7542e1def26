import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useListBottomInset } from '@/components/common/layout/useListBottomInset';
import { useRefreshControl } from '@/components/common/layout/useRefreshControl';
import { useRefresh } from '@/components/session/useSyncStatus';
import { SCREEN_PADDING } from '@/constants/layout';
import { groupByAssignee } from '@/domain/visits/route';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { CancelledVisits } from './CancelledVisits';
import { RouteCard } from './RouteCard';
import { RouteMapCard } from './RouteMapCard';

export interface DayVisitsProps {
  visits: VisitWithCustomer[];
  /** True when the whole team's day is shown, so each visit needs its assignee's name. */
  isTeam: boolean;
}

/** The day's map, then one route for each assignee. */
export function RouteView({ visits, isTeam }: DayVisitsProps): ReactElement {
  const paddingBottom = useListBottomInset();
  const refreshControl = useRefreshControl(useRefresh());
  const routes = useMemo(() => [...groupByAssignee(visits)], [visits]);
  return (
    <FlashList
      data={routes}
      keyExtractor={([assigneeId]) => assigneeId}
      renderItem={({ item: [assigneeId, routeVisits] }) => (
        <RouteCard assigneeId={assigneeId} visits={routeVisits} isTeam={isTeam} />
      )}
      ListHeaderComponent={<RouteMapCard visits={visits} isTeam={isTeam} />}
      ListFooterComponent={<CancelledVisits visits={visits} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
    />
  );
}
