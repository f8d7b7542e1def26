import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useIsStale } from '@/components/session/useSyncStatus';
import { visitQuery, type VisitWithCustomer } from '@/services/schedule/visits.queries';
import { VisitSkeleton } from './visit/VisitSkeleton';

export interface VisitProps {
  visit: VisitWithCustomer;
}

interface VisitLoaderProps {
  visitId: string;
  children: (visit: VisitWithCustomer) => ReactElement;
}

/** Renders a screen about one visit, or its loading, error or deleted state. */
export function VisitLoader({ visitId, children }: VisitLoaderProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const isLoaded = useIsLoaded();
  const isStale = useIsStale();
  const { currentData: visit, isError, refetch } = useLocalQuery(visitQuery, visitId);
  if (visit) return children(visit);

  function renderState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (visit === undefined || !isLoaded) return <VisitSkeleton />;
    return (
      <EmptyState
        illustration={isStale ? 'offline' : 'schedule'}
        title={t(isStale ? 'visit.notSyncedTitle' : 'visit.missingTitle')}
        message={t(isStale ? 'visit.notSyncedMessage' : 'visit.missingMessage')}
        action={{
          label: t('visit.openSchedule'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true }),
        }}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('visit.title')} />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}
