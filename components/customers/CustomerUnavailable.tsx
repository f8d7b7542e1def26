import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { LocalQueryState } from '@/components/session/useLocalQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import type { Customer } from '@/domain/documents';

interface CustomerUnavailableProps {
  query: LocalQueryState<Customer | null>;
  header?: ReactElement;
}

/** The whole screen while a customer is loading, cannot be read, or does not exist. */
export function CustomerUnavailable({ query, header }: CustomerUnavailableProps): ReactElement {
  const { t } = useTranslation('customers');
  const isLoaded = useIsLoaded();

  function renderState(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.currentData === null && isLoaded) {
      return (
        <EmptyState
          illustration="customers"
          title={t('page.notFound.title')}
          message={t('page.notFound.message')}
        />
      );
    }
    return (
      <>
        <ListSkeleton rowCount={2} hasMargin={false} />
        <ListSkeleton rowCount={5} hasMargin={false} />
      </>
    );
  }

  return (
    <Screen>
      {header ?? <GradientHeader title={t('page.title')} />}
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}
