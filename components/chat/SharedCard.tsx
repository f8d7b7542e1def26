import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { PressableScale } from '@/components/common/PressableScale';
import { useFormatters } from '@/components/session/useFormatters';
import { joinDetails } from '@/i18n/joinDetails';
import type { CardSummary } from '@/services/chat/cardSummary.queries';

interface SharedCardProps {
  /** Null if the card has been deleted. */
  card: CardSummary | null;
  onLongPress?: () => void;
}

/** A link to a card that shows its current stage and value. */
export function SharedCard({ card, onLongPress }: SharedCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  return (
    <PressableScale
      className="w-[272px] max-w-full shrink flex-row items-center gap-3 rounded-bubble border border-border bg-surface px-3 py-2"
      onPress={() => card && navigation.navigate('Card', { cardId: card.id })}
      onLongPress={onLongPress}
    >
      <IconTile icon="board" tone={card ? 'info' : 'neutral'} />
      {card ? (
        <View className="flex-1">
          <AppText variant="label" numberOfLines={2}>
            {card.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {joinDetails(card.stageName, card.valueCents !== null && formatMoney(card.valueCents))}
          </AppText>
        </View>
      ) : (
        <AppText variant="subhead" color="textSecondary" className="flex-1">
          {t('card.deleted')}
        </AppText>
      )}
    </PressableScale>
  );
}
