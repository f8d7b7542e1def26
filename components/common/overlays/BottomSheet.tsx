import { useState, type ReactElement } from 'react';
import { useIsScreenFocused } from '@/components/common/layout/useIsScreenFocused';
import { useParentLayer } from './overlayLayer';
import type { SheetContentProps } from './SheetContent';
import { SheetWindow } from './SheetWindow';
import { useConfirmDiscard } from './useConfirmDiscard';

export interface BottomSheetProps extends SheetContentProps {
  isVisible: boolean;
  /** Called for the close button, the scrim, a downward drag and Android back. */
  onClose: () => void;
  /** Called once the sheet is off screen, when a system picker or share sheet can be presented. */
  onDismissed?: () => void;
  /** Asks for confirmation before calling `onClose`. */
  isDirty?: boolean;
}

/**
 * Mounts `children` only while it is on screen. It is hidden while its screen is unfocused. A sheet
 * among its children opens on top of it; a sibling sheet opens once this one has been dismissed.
 */
export function BottomSheet({
  isVisible,
  onClose,
  onDismissed,
  isDirty = false,
  ...contentProps
}: BottomSheetProps): ReactElement | null {
  const confirmDiscard = useConfirmDiscard();
  const isScreenFocused = useIsScreenFocused();
  const parentLayer = useParentLayer();
  const isOpen = isVisible && isScreenFocused && parentLayer.isOpen;

  // A sheet that is reopened while closing finishes closing, then mounts a new window.
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [dismissalCount, setDismissalCount] = useState(0);
  if (isOpen && phase === 'closed') setPhase('open');
  if (!isOpen && phase === 'open') setPhase('closing');

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function handleDismissed(): void {
    setPhase('closed');
    setDismissalCount((count) => count + 1);
    onDismissed?.();
  }

  if (phase === 'closed') return null;
  return (
    <SheetWindow
      key={dismissalCount}
      {...contentProps}
      isOpen={phase === 'open'}
      onRequestClose={() => void requestClose()}
      onDismissed={handleDismissed}
    />
  );
}
