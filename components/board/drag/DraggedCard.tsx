import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CardSummary } from '@/components/board/CardSummary';
import { SHADOWS } from '@/constants/layout';
import type { CardRow } from '@/services/board/cardRows';
import type { Point } from './useBoardDrag';

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});

interface DraggedCardProps {
  card: CardRow;
  width: number;
  position: SharedValue<Point>;
}

/** The copy of a card that follows the pointer above the columns. */
export function DraggedCard({ card, width, position }: DraggedCardProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x },
      { translateY: position.get().y },
      { rotate: '-2deg' },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="dragged-card"
      style={[styles.overlay, { width }, positionStyle]}
    >
      <View className="rounded-card border-2 border-accent bg-surface" style={SHADOWS.drag}>
        <CardSummary card={card} />
      </View>
    </Animated.View>
  );
}
