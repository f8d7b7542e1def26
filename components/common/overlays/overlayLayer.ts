import { createContext, use, useCallback, useId, useLayoutEffect, useMemo, useState } from 'react';

/**
 * The root window or one sheet. On iOS each can present only one modal at a time, so the sheets
 * that open from a layer are queued, and each waits until the previous one has been dismissed.
 */
export interface OverlayLayer {
  isOpen: boolean;
  queuedSheetIds: readonly string[];
  /** Returns the function that removes `sheetId` from the queue. */
  enqueueSheet: (sheetId: string) => () => void;
}

export const OverlayLayerContext = createContext<OverlayLayer | null>(null);

export function useOverlayLayerState(isOpen: boolean): OverlayLayer {
  const [queuedSheetIds, setQueuedSheetIds] = useState<string[]>([]);
  const enqueueSheet = useCallback((sheetId: string) => {
    setQueuedSheetIds((ids) => [...ids, sheetId]);
    return (): void => setQueuedSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  return useMemo(
    () => ({ isOpen, queuedSheetIds, enqueueSheet }),
    [enqueueSheet, isOpen, queuedSheetIds],
  );
}

export function useParentLayer(): OverlayLayer {
  const layer = use(OverlayLayerContext);
  if (!layer) throw new Error('BottomSheet must be rendered inside DesignSystemProvider');
  return layer;
}

/** Queues the calling sheet in its parent layer while it is mounted. */
export function useIsFirstInSheetQueue(): boolean {
  const sheetId = useId();
  const { queuedSheetIds, enqueueSheet } = useParentLayer();
  useLayoutEffect(() => enqueueSheet(sheetId), [enqueueSheet, sheetId]);
  return queuedSheetIds[0] === sheetId;
}
