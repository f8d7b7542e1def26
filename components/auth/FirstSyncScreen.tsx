import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useRefresh, useSyncStatus } from '@/components/session/useSyncStatus';
import { useSignOut } from './useSignOut';

/** Shown after the first sign-in on a phone, until the organisation has been stored. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { isStale } = useSyncStatus();
  const refresh = useRefresh();
  const signOut = useSignOut();
  return (
    <Screen>
      <GradientHeader variant="large" title={t('common:appName')} />
      {isStale ? (
        <ScreenScrollView>
          <ErrorState isOffline message={t('firstSyncFailed')} onRetry={refresh} />
          <Button variant="text" label={t('signOut.action')} onPress={signOut} />
        </ScreenScrollView>
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
