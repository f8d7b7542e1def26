import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallReadinessBanner } from '@/components/calls/CallReadinessBanner';
import { MissedCallsSection } from '@/components/calls/MissedCallsSection';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { TabScreenProps } from '@/components/navigation/routes';
import { NextVisitCard } from '@/components/schedule/NextVisitCard';
import { useWorkspace } from '@/components/session/contexts';
import { useAppSelector } from '@/components/session/state/reduxStore';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useNow } from '@/components/session/useNow';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import { SetupChecklist } from '@/components/settings/SetupChecklist';
import { homeSummaryQuery } from '@/services/home/home.queries';
import { HomeHeader, NEXT_VISIT_OVERLAP } from './HomeHeader';
import { HomeSkeleton } from './HomeSkeleton';
import { HomeTiles } from './HomeTiles';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation('home');
  const { timezone } = useWorkspace().organisation;
  const isLoaded = useIsLoaded();
  // `useIsOnline` would render the whole screen again on every connection change.
  const isFirstSyncOffline = useAppSelector((state) => !isLoaded && !state.connectivity.isOnline);
  const refresh = useRefresh();
  const {
    data: summary,
    isError,
    refetch,
  } = useLocalQuery(homeSummaryQuery, { nowMs: useNow(), timezone });

  function renderContent(): ReactElement {
    // Counts from an unfinished first sync would be too low, so none are shown.
    if (isError || isFirstSyncOffline) {
      return (
        <SurfaceCard isRaised className="py-4">
          <ErrorState isCompact isOffline={!isError} onRetry={isError ? refetch : refresh} />
        </SurfaceCard>
      );
    }
    if (!summary || !isLoaded) return <HomeSkeleton />;
    return (
      <>
        <NextVisitCard />
        <CallReadinessBanner />
        <SetupChecklist />
        <HomeTiles summary={summary} />
        <MissedCallsSection />
        <RowGroup>
          <ListRow
            icon="people"
            title={t('customers.title')}
            subtitle={t('customers.subtitle')}
            hasChevron
            onPress={() => navigation.navigate('Customers')}
          />
        </RowGroup>
      </>
    );
  }

  return (
    <Screen>
      <HomeHeader />
      <ScreenScrollView headerOverlap={NEXT_VISIT_OVERLAP} onRefresh={refresh}>
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}
