import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useIsScreenFocused } from '@/components/common/layout/useIsScreenFocused';
import { ObservableValue } from '@/services/common/ObservableValue';

const clearancesByViewId = new Map<string, number>();

/** The height at the bottom of the window that a toast must not cover. */
export const toastClearance = new ObservableValue(0);

/** Returns the `onLayout` handler of a view, `bottomOffset` above the window's edge, that toasts stay above. */
export function useToastClearance(bottomOffset = 0): (event: LayoutChangeEvent) => void {
  const viewId = useId();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    clearancesByViewId.set(viewId, bottomOffset + height);
    publishClearance();
    return (): void => {
      clearancesByViewId.delete(viewId);
      publishClearance();
    };
  }, [viewId, isFocused, bottomOffset, height]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

function publishClearance(): void {
  toastClearance.set(Math.max(0, ...clearancesByViewId.values()));
}
