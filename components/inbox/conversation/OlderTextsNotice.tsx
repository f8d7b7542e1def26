import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import type { ThreadState } from './useThread';

interface OlderTextsNoticeProps {
  status: ThreadState['olderStatus'];
  onRetry: () => void;
}

export function OlderTextsNotice({ status, onRetry }: OlderTextsNoticeProps): ReactElement | null {
  const { t } = useTranslation(['inbox', 'common']);
  if (status === 'none' || status === 'loading') return null;
  const isOffline = status === 'offline';
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      className="mt-2"
      title={isOffline ? t('conversation.olderOffline') : t('conversation.olderFailed')}
      action={isOffline ? undefined : { label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
