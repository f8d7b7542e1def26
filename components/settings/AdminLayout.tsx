import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useIsOnline, useRefresh } from '@/components/session/useSyncStatus';
import { adminSettingsQuery, type AdminSettings } from '@/services/admin/admin.queries';

interface AdminLayoutProps {
  header: ReactNode;
  /** Returns undefined if the screen's subject has been deleted. */
  children: (settings: AdminSettings) => ReactElement | undefined;
}

/** A scrolling admin screen with its loading, error, offline and not-found states. */
export function AdminLayout({ header, children }: AdminLayoutProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const isOnline = useIsOnline();
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const { data: settings, isError, refetch } = useLocalQuery(adminSettingsQuery);

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!settings || !isLoaded) return <ListSkeleton hasMargin={false} />;
    return (
      children(settings) ?? (
        <EmptyState
          illustration="search"
          title={t('admin.missingTitle')}
          message={t('admin.missingMessage')}
        />
      )
    );
  }

  return (
    <Screen>
      {header}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common:offline.title')}
          message={t('admin.offline')}
          className="mx-4 mt-3"
        />
      )}
      <ScreenScrollView onRefresh={refresh}>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
