import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { playHaptic } from '@/components/common/theme/haptics';
import { ModalWindow } from './ModalWindow';
import { OverlayHost } from './OverlayHost';
import { useIsFirstInSheetQueue, useOverlayLayerState } from './overlayLayer';
import type { SheetContentProps } from './SheetContent';
import { SheetPanel } from './SheetPanel';

interface SheetWindowProps extends SheetContentProps {
  /** True on mount. Changes to false at most once. */
  isOpen: boolean;
  onRequestClose: () => void;
  onDismissed: () => void;
}

/** Presents a sheet's native window when the parent layer is free, and dismisses it after exit. */
export function SheetWindow({ onDismissed, ...panelProps }: SheetWindowProps): ReactElement | null {
  const { isOpen, title, onRequestClose } = panelProps;
  const isPresented = useIsFirstInSheetQueue();
  const layer = useOverlayLayerState(isOpen);
  const [hasExited, setHasExited] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    playHaptic('light');
  }, []);

  // A sheet that is closed while it is still queued has no window to dismiss.
  const notifyDismissed = useEffectEvent(onDismissed);
  useEffect(() => {
    if (!isOpen && !isPresented) notifyDismissed();
  }, [isOpen, isPresented]);

  if (!isPresented) return null;
  // iOS cannot dismiss a modal that still presents another one.
  const isVisible = !hasExited || layer.queuedSheetIds.length > 0;
  return (
    <ModalWindow
      isVisible={isVisible}
      label={title}
      onRequestClose={onRequestClose}
      onDismissed={onDismissed}
    >
      <OverlayHost layer={layer} toastPosition="top">
        <SheetPanel {...panelProps} onExited={() => setHasExited(true)} />
      </OverlayHost>
    </ModalWindow>
  );
}
