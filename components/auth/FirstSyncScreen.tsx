import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useAppSelector } from '@/components/session/state/reduxStore';
import { useIsStale, useRefresh } from '@/components/session/useSyncStatus';
import { translateErrorCode } from '@/i18n/lookups';
import { useSignOut } from './useSignOut';

/** Shown after the first sign-in on a phone, until the organisation has been stored. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isStale = useIsStale();
  const errorCode = useAppSelector((state) => state.connectivity.sync.errorCode ?? 'unreachable');
  const isOffline = errorCode === 'unreachable';
  const refresh = useRefresh();
  const signOut = useSignOut();
  return (
    <Screen>
      <GradientHeader variant="large" title={t('common:appName')} />
      {isStale ? (
        <ScreenScrollView>
          <ErrorState
            isOffline={isOffline}
            message={isOffline ? t('firstSyncFailed') : translateErrorCode(errorCode)}
            onRetry={refresh}
          />
          <Button variant="text" label={t('signOut.action')} onPress={signOut} />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView>
          <AppText role="status" variant="headline" className="px-1 pt-2">
            {t('firstSyncLoading')}
          </AppText>
          <ListSkeleton hasMargin={false} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
