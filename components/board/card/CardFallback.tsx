import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { LocalQueryState } from '@/components/session/useLocalQuery';
import { useIsLoaded, useIsStale, useRefresh } from '@/components/session/useSyncStatus';

/** The screen for a card that is loading, unreadable or deleted. */
export function CardFallback({ query }: { query: LocalQueryState<unknown> }): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const isLoaded = useIsLoaded();
  const isStale = useIsStale();
  const refresh = useRefresh();

  function renderState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.currentData === undefined || !isLoaded) return <ListSkeleton hasMargin={false} />;
    if (isStale) {
      return (
        <ErrorState
          isOffline
          title={t('card.notSynced.title')}
          message={t('card.notSynced.message')}
          onRetry={() => void refresh()}
        />
      );
    }
    return (
      <EmptyState
        illustration="board"
        title={t('card.missing.title')}
        message={t('card.missing.message')}
        action={{ label: t('card.missing.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('card.title')} />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}
