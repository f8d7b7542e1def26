import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLeadSource } from '@/components/board/cardText';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { Badge } from '@/components/common/indicators/Badge';
import { LinkedText } from '@/components/common/messaging/LinkedText';
import type { Card } from '@/domain/documents';

export function CardDescription({ card }: { card: Card }): ReactElement | null {
  const { t } = useTranslation('board');
  if (!card.description) return null;
  return (
    <SurfaceCard className="mt-2 gap-1 px-3.5 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <AppText variant="footnote" weight="semibold" color="textSecondary">
          {t('notes.request')}
        </AppText>
        {!!card.source && <Badge label={formatLeadSource(card.source)} tone="accent" />}
      </View>
      <LinkedText selectable text={card.description} />
    </SurfaceCard>
  );
}
