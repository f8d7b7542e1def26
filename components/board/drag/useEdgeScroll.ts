import { useCallback, useEffect } from 'react';
import {
  scrollTo,
  useFrameCallback,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { getEdgeScrollOffset, type DragPointer } from './columnLayout';
import type { ColumnScroll } from './useColumnScroll';

/** Limits the jump after dropped frames. */
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls the columns on the UI thread while `pointer` is near the left or right edge. */
export function useEdgeScroll(
  { layout, offset, scrollViewRef }: ColumnScroll,
  pointer: SharedValue<DragPointer | null>,
  isEnabled: boolean,
): void {
  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const currentPointer = pointer.get();
      if (!currentPointer) return;
      const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
      const nextOffset = getEdgeScrollOffset(layout, offset.get(), currentPointer, elapsedMs);
      if (nextOffset === offset.get()) return;
      offset.set(nextOffset);
      scrollTo(scrollViewRef, nextOffset, 0, false);
    },
    [layout, offset, pointer, scrollViewRef],
  );
  const { setActive } = useFrameCallback(scrollFrame, false);
  useEffect(() => setActive(isEnabled), [isEnabled, setActive]);
}
