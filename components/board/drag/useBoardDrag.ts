import { useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  measure,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '@/components/common/theme/haptics';
import { DURATIONS_MS } from '@/constants/motion';
import {
  BOARD_PADDING,
  COLUMN_HEADER_HEIGHT,
  COLUMN_PADDING,
  getColumnIndex,
  type DragPointer,
} from './columnLayout';
import type { ColumnScroll } from './useColumnScroll';
import { useEdgeScroll } from './useEdgeScroll';

const DROP_TIMING = { duration: DURATIONS_MS.save };

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are relative to the card; the absolute position is relative to the window. */
interface DragEvent extends Point {
  absoluteX: number;
  absoluteY: number;
  translationX: number;
  translationY: number;
}

/** Worklets, which each card's gesture calls on the UI thread. */
export interface DragHandlers {
  startDrag(cardId: string, event: DragEvent): void;
  updateDrag(cardId: string, event: DragEvent): void;
  endDrag(cardId: string, event: DragEvent & { canceled: boolean }): void;
}

interface BoardDrag {
  /** The view to which `cardPosition` is relative. */
  containerRef: AnimatedRef<Animated.View>;
  cardPosition: SharedValue<Point>;
  /** Set until the drop animation has finished. */
  draggedCardId: string | null;
  /** The column under the pointer; null while that is the card's own. */
  targetIndex: number | null;
  handlers: DragHandlers;
}

/** React renders only when a drag starts, enters another column or ends. */
export function useBoardDrag(
  scroll: ColumnScroll,
  onDrop: (cardId: string, fromIndex: number, toIndex: number) => void,
): BoardDrag {
  const { layout, offset, scrollViewRef } = scroll;
  const isMotionReduced = useReducedMotion();
  const containerRef = useAnimatedRef<Animated.View>();
  const origin = useSharedValue<(Point & { cardId: string; columnIndex: number }) | null>(null);
  const pointer = useSharedValue<DragPointer | null>(null);
  const cardPosition = useSharedValue({ x: 0, y: 0 });
  const [draggedCardId, setDraggedCardId] = useState<string | null>(null);
  const [targetIndex, setTargetIndex] = useState<number | null>(null);

  useEdgeScroll(scroll, pointer, draggedCardId !== null);
  useAnimatedReaction(
    () => {
      const currentPointer = pointer.get();
      return currentPointer && getColumnIndex(layout, offset.get() + currentPointer.x);
    },
    (index, previousIndex) => {
      if (index === null || index === previousIndex) return;
      scheduleOnRN(setTargetIndex, index === origin.get()?.columnIndex ? null : index);
      scheduleOnRN(playHaptic, previousIndex === null ? 'medium' : 'selection');
    },
  );

  const handlers = useMemo(
    (): DragHandlers => ({
      startDrag: (cardId, { absoluteX, absoluteY, x, y }) => {
        'worklet';
        const container = measure(containerRef);
        if (!container || origin.get()) return;
        const position = { x: absoluteX - x, y: absoluteY - y - container.pageY };
        const columnIndex = getColumnIndex(layout, offset.get() + absoluteX);
        origin.set({ ...position, cardId, columnIndex });
        cardPosition.set(position);
        pointer.set({ x: absoluteX, translationX: 0 });
        scheduleOnRN(setDraggedCardId, cardId);
      },
      updateDrag: (cardId, { absoluteX, translationX, translationY }) => {
        'worklet';
        const start = origin.get();
        if (start?.cardId !== cardId) return;
        cardPosition.set({ x: start.x + translationX, y: start.y + translationY });
        pointer.set({ x: absoluteX, translationX });
      },
      endDrag: (cardId, { absoluteX, canceled }) => {
        'worklet';
        const start = origin.get();
        if (start?.cardId !== cardId) return;
        const index = canceled
          ? start.columnIndex
          : getColumnIndex(layout, offset.get() + absoluteX);
        const hasMoved = index !== start.columnIndex;
        if (hasMoved) scheduleOnRN(onDrop, cardId, start.columnIndex, index);
        pointer.set(null);
        scrollTo(scrollViewRef, index * layout.stride, 0, !isMotionReduced);
        const endPosition = {
          x: BOARD_PADDING + COLUMN_PADDING,
          y: hasMoved ? BOARD_PADDING + COLUMN_HEADER_HEIGHT : start.y,
        };
        cardPosition.set(
          withTiming(endPosition, DROP_TIMING, () => {
            origin.set(null);
            scheduleOnRN(setTargetIndex, null);
            scheduleOnRN(setDraggedCardId, null);
          }),
        );
      },
    }),
    [
      cardPosition,
      containerRef,
      isMotionReduced,
      layout,
      offset,
      onDrop,
      origin,
      pointer,
      scrollViewRef,
    ],
  );

  return { containerRef, cardPosition, draggedCardId, targetIndex, handlers };
}
