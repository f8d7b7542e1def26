import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useIsStale } from '@/components/session/useSyncStatus';
import { exportCountsQuery } from '@/services/imports/export.queries';
import { AdminOnlyLayout } from './AdminOnlyLayout';
import { ExportRow } from './ExportRow';

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const isLoaded = useIsLoaded();
  const isStale = useIsStale();
  const { data: counts, isError, refetch } = useLocalQuery(exportCountsQuery);

  function renderRows(): ReactElement {
    if (!counts || !isLoaded) return <ListSkeleton rowCount={3} hasMargin={false} />;
    return (
      <RowGroup>
        <ExportRow kind="customers" count={counts.customers} />
        <ExportRow kind="cards" count={counts.cards} />
        <ExportRow kind="visits" count={counts.visits} />
      </RowGroup>
    );
  }

  return (
    <AdminOnlyLayout title={t('export.title')}>
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            isCompact
            illustration="files"
            title={t('export.heading')}
            message={t('export.message')}
          />
          {isStale && (
            <Banner
              tone="warning"
              icon="cloud-offline"
              title={t('export.stale.title')}
              message={t('export.stale.message')}
            />
          )}
          {renderRows()}
          <AppText variant="footnote" color="textSecondary" className="px-1">
            {t('export.hint')}
          </AppText>
        </ScreenScrollView>
      )}
    </AdminOnlyLayout>
  );
}
