import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OlderRowsBanner } from '@/components/common/states/OlderRowsBanner';
import { useIsStale } from '@/components/session/useSyncStatus';

export function OlderTextsNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('inbox');
  const isStale = useIsStale();
  return (
    <OlderRowsBanner
      className="mt-2"
      title={isStale ? t('conversation.olderOffline') : t('conversation.olderFailed')}
      onRetry={isStale ? undefined : onRetry}
    />
  );
}
