import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';

export function ChatUnavailable(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="locked"
        title={t('thread.unavailableTitle')}
        message={t('thread.unavailableMessage')}
      />
    </ScreenScrollView>
  );
}
