import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import type { CardRow } from '@/services/board/cardRows';

interface MoveButtonProps {
  card: CardRow;
  onPress: (card: CardRow) => void;
}

/** Positioned over the top right corner of its parent. */
export function MoveButton({ card, onPress }: MoveButtonProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <View className="absolute right-0.5 top-0.5">
      <IconButton
        icon="swap-horizontal"
        iconSize={18}
        variant="text"
        label={t('move.button', { title: card.title })}
        onPress={() => onPress(card)}
      />
    </View>
  );
}
