import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useSyncStatus } from '@/components/session/useSyncStatus';

export function OlderTextsNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { isStale } = useSyncStatus();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      className="mt-2"
      title={isStale ? t('conversation.olderOffline') : t('conversation.olderFailed')}
      action={isStale ? undefined : { label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
