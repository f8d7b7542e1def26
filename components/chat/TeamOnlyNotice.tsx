import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/indicators/Badge';
import { SyncBadge } from '@/components/session/SyncBadge';

/** Stays on screen, so that a team chat cannot be mistaken for a customer's conversation. */
export function TeamOnlyNotice(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-0.5 bg-info-subtle px-4 py-1">
      <Badge tone="info" icon="lock-closed" label={t('teamOnly')} />
      <SyncBadge />
    </View>
  );
}
