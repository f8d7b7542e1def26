import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { OverlayHost } from './OverlayHost';
import { useOverlayLayerState } from './overlayLayer';
import { hideToast } from './toast';
import {
  ConfirmContext,
  ConfirmRequestContext,
  type Confirm,
  type ConfirmRequest,
} from './useConfirm';

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const rootLayer = useOverlayLayerState(true);
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const lastRequestIdRef = useRef(0);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    lastRequestIdRef.current += 1;
    const id = lastRequestIdRef.current;
    return new Promise((resolve) => {
      function resolveRequest(isConfirmed: boolean): void {
        setRequests((queue) => queue.filter((request) => request.id !== id));
        resolve(isConfirmed);
      }
      setRequests((queue) => [...queue, { ...options, id, onAnswer: resolveRequest }]);
    });
  }, []);

  useEffect(() => hideToast, []);

  return (
    <ConfirmContext value={confirm}>
      <ConfirmRequestContext value={requests[0] ?? null}>
        <OverlayHost layer={rootLayer} toastPosition="bottom">
          {children}
        </OverlayHost>
      </ConfirmRequestContext>
    </ConfirmContext>
  );
}
