import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflinePill } from '@/components/common/indicators/OfflinePill';
import { useAppSelector } from '@/components/session/state/reduxStore';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { outboxCountsQuery } from '@/services/outbox/outbox.queries';

/** Floats over the tabs while the phone is offline or unsent work needs the user. */
export function OutboxPill(): ReactElement | null {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isStorageFull = useAppSelector(
    (state) => state.connectivity.sync.errorCode === 'storage_full',
  );
  const { data: counts } = useLocalQuery(outboxCountsQuery);
  if (!counts) return null;

  const openOutbox = (): void => navigation.navigate('Outbox');
  const { totalCount, textCount, attentionCount } = counts;
  if (attentionCount > 0) {
    return (
      <OfflinePill
        icon="alert-circle-outline"
        title={t('pill.attention', { count: attentionCount })}
        message={t('pill.review')}
        onPress={openOutbox}
      />
    );
  }
  if (isStorageFull)
    return (
      <OfflinePill
        icon="alert-circle-outline"
        title={t('pill.storageFull')}
        message={t('pill.freeSpace')}
      />
    );
  if (isOnline) return null;
  const queuedMessage = t(textCount === totalCount ? 'pill.texts' : 'pill.changes', {
    count: totalCount,
  });
  return (
    <OfflinePill message={totalCount > 0 ? queuedMessage : t('pill.saved')} onPress={openOutbox} />
  );
}
