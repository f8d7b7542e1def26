import { use, type ReactElement, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayLayerContext, type OverlayLayer } from './overlayLayer';
import { ToastHost } from './ToastHost';
import { ConfirmRequestContext } from './useConfirm';

interface OverlayHostProps {
  layer: OverlayLayer;
  toastPosition: 'top' | 'bottom';
  children: ReactNode;
}

/** Renders the toast and the confirmation while no sheet covers `layer`. */
export function OverlayHost({ layer, toastPosition, children }: OverlayHostProps): ReactElement {
  const confirmRequest = use(ConfirmRequestContext);
  const isTopLayer = layer.isOpen && layer.queuedSheetIds.length === 0;
  return (
    <OverlayLayerContext value={layer}>
      {children}
      {isTopLayer && <ToastHost position={toastPosition} />}
      {isTopLayer && confirmRequest && (
        <ConfirmDialog key={confirmRequest.id} {...confirmRequest} />
      )}
    </OverlayLayerContext>
  );
}
