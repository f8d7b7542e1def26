import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardSummary } from '@/components/board/CardSummary';
import { formatLeadSource } from '@/components/board/cardText';
import { MoveButton } from '@/components/board/moves/MoveButton';
import { useContactActions } from '@/components/board/useContactActions';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { PressableScale } from '@/components/common/PressableScale';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { joinDetails } from '@/i18n/joinDetails';
import type { CardRow } from '@/services/board/cardRows';

interface LeadCardProps {
  card: CardRow;
  onMovePress: (card: CardRow) => void;
}

export const LeadCard = memo(function LeadCard({ card, onMovePress }: LeadCardProps): ReactElement {
  const navigation = useNavigation();
  const { actions, disabledReason } = useContactActions(card);
  const details = joinDetails(
    card.source && formatLeadSource(card.source),
    card.description !== card.title && card.description,
  );
  return (
    <SurfaceCard testID="lead-card" className="mb-2.5">
      <PressableScale onPress={() => navigation.navigate('Card', { cardId: card.id })}>
        <CardSummary card={card}>
          {!!details && (
            <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
        </CardSummary>
      </PressableScale>
      <MoveButton card={card} onPress={onMovePress} />
      <View className="mx-3 flex-row flex-wrap gap-x-1.5 border-t border-border py-1.5">
        {actions.map((action) => (
          <Button key={action.icon} {...action} variant="subtle" size="compact" className="grow" />
        ))}
      </View>
      {disabledReason !== null && (
        <AppText variant="footnote" color="textSecondary" className="px-4 pb-3">
          {disabledReason}
        </AppText>
      )}
    </SurfaceCard>
  );
});
