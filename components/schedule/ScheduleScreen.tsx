import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { TabScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useToday } from '@/components/session/useNow';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import { getDayRange } from '@/domain/time';
import { visitsInRangeQuery } from '@/services/schedule/visits.queries';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { ScheduleToolbar } from './ScheduleToolbar';
import { CalendarView } from './calendar/CalendarView';
import { RouteView } from './route/RouteView';
import type { ScheduleSelection } from './routes';

export function ScheduleScreen({ navigation, route }: TabScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation('schedule');
  const { organisation, user } = useWorkspace();
  const today = useToday();
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const { day = today, assigneeId = user.id, view = 'route' } = route.params ?? {};
  const selection: ScheduleSelection = { day, assigneeId, view };
  const {
    currentData: visits,
    isError,
    refetch,
  } = useLocalQuery(visitsInRangeQuery, {
    ...getDayRange(day, organisation.timezone),
    assigneeId,
  });
  const emptyTitle = t(day === today ? 'empty.today' : 'empty.otherDay');

  // The tab stays mounted overnight, so a selected day that has passed is cleared on a new day.
  const previousTodayRef = useRef(today);
  useEffect(() => {
    if (today !== previousTodayRef.current && day < today) navigation.setParams({ day: undefined });
    previousTodayRef.current = today;
  }, [day, navigation, today]);

  function bookVisit(start?: number): void {
    navigation.navigate('NewVisit', { start, day, assigneeId: assigneeId ?? undefined });
  }

  function renderContent(): ReactElement {
    if (isError) {
      return (
        <ScreenScrollView>
          <ErrorState onRetry={refetch} />
        </ScreenScrollView>
      );
    }
    if (!visits || (visits.length === 0 && !isLoaded)) return <ScheduleSkeleton />;
    if (view === 'calendar') {
      return (
        <CalendarView
          key={day}
          day={day}
          visits={visits}
          isTeam={assigneeId === null}
          onBook={bookVisit}
        />
      );
    }
    if (visits.length > 0) return <RouteView visits={visits} isTeam={assigneeId === null} />;
    return (
      <ScreenScrollView onRefresh={refresh}>
        <EmptyState
          illustration="schedule"
          title={emptyTitle}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: 'add', onPress: bookVisit }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen background={view === 'calendar' ? 'surface' : 'background'}>
      <ScheduleHeader selection={selection} onChange={navigation.setParams} />
      <ScheduleToolbar
        selection={selection}
        canMoveVisits={visits?.some((visit) => visit.status === 'scheduled') ?? false}
        onChange={navigation.setParams}
      />
      {view === 'calendar' && isLoaded && visits?.length === 0 && (
        <Banner tone="neutral" icon="calendar-outline" title={emptyTitle} className="mx-4 mb-1" />
      )}
      {renderContent()}
    </Screen>
  );
}
