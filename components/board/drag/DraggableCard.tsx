import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { CardSummary } from '@/components/board/CardSummary';
import { MoveButton } from '@/components/board/moves/MoveButton';
import { PressableScale } from '@/components/common/PressableScale';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { DURATIONS_MS } from '@/constants/motion';
import type { CardRow } from '@/services/board/cardRows';
import type { DragHandlers } from './useBoardDrag';

interface DraggableCardProps {
  card: CardRow;
  isDragged: boolean;
  dragHandlers: DragHandlers;
  onMovePress: (card: CardRow) => void;
}

export const DraggableCard = memo(function DraggableCard({
  card,
  isDragged,
  dragHandlers: { startDrag, updateDrag, endDrag },
  onMovePress,
}: DraggableCardProps): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const cardId = card.id;
  const dragGesture = usePanGesture({
    activateAfterLongPress: DURATIONS_MS.longPress,
    onActivate: (event) => {
      'worklet';
      startDrag(cardId, event);
    },
    onUpdate: (event) => {
      'worklet';
      updateDrag(cardId, event);
    },
    onDeactivate: (event) => {
      'worklet';
      endDrag(cardId, event);
    },
  });

  // Releasing a press that became a drag must not open the card.
  const hasDraggedRef = useRef(false);
  useEffect(() => {
    if (isDragged) hasDraggedRef.current = true;
  }, [isDragged]);

  function resetPress(): void {
    hasDraggedRef.current = false;
  }

  function openCard(): void {
    if (!hasDraggedRef.current) navigation.navigate('Card', { cardId });
    resetPress();
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} testID="board-card" className="pb-2">
        <View style={{ opacity: isDragged ? 0 : 1 }} collapsable={false}>
          <PressableScale
            accessibilityActions={[{ name: 'move', label: t('move.title') }]}
            onAccessibilityAction={() => onMovePress(card)}
            onPressIn={resetPress}
            onPress={openCard}
          >
            <SurfaceCard>
              <CardSummary card={card} />
            </SurfaceCard>
          </PressableScale>
          <MoveButton card={card} onPress={onMovePress} />
        </View>
        {isDragged && (
          <View className="absolute inset-x-0 bottom-2 top-0 rounded-card border border-dashed border-border-strong" />
        )}
      </View>
    </GestureDetector>
  );
});
