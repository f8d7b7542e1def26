import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { Badge } from './Badge';

interface StaleBadgeProps {
  /** Formatted time of the last synchronization, such as "9:32 AM". */
  time?: string;
  isOnHeader?: boolean;
}

export function StaleBadge({ time, isOnHeader = false }: StaleBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View role="status" className="flex-row items-center gap-1.5">
      <Badge label={t('stale.label')} tone="warning" icon="cloud-offline" />
      {!!time && (
        <AppText
          variant="footnote"
          weight="medium"
          color={isOnHeader ? 'onPrimary' : 'textSecondary'}
          numberOfLines={1}
          className="shrink"
        >
          {isNarrow ? time : t('stale.asOf', { time })}
        </AppText>
      )}
    </View>
  );
}
