import { useCallback, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getColumnIndex, type ColumnLayout } from './columnLayout';

export interface ColumnScroll {
  layout: ColumnLayout;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
  /** The index of the column at the left of the viewport. */
  activeIndex: number;
  scrollToColumn(index: number, isAnimated?: boolean): void;
}

export function useColumnScroll(layout: ColumnLayout, initialIndex: number): ColumnScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(initialIndex * layout.stride);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset.x));

  useAnimatedReaction(
    () => getColumnIndex(layout, offset.get() + layout.stride / 2),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setActiveIndex, index);
    },
  );

  const scrollToColumn = useCallback(
    (index: number, isAnimated = !isMotionReduced) =>
      scrollViewRef.current?.scrollTo({ x: index * layout.stride, animated: isAnimated }),
    [isMotionReduced, layout.stride, scrollViewRef],
  );

  return { layout, scrollViewRef, offset, onScroll, activeIndex, scrollToColumn };
}
