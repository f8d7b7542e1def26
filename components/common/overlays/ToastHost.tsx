import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
} from 'react-native-toast-message';
import { CARD_GAP } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { presentActiveToast, type ToastOptions } from './toast';
import { ToastCard } from './ToastCard';
import { toastClearance } from './useToastClearance';

/** Clears a composer or the call controls. Taller content calls `useToastClearance`. */
const MIN_BOTTOM_OFFSET = 144;

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost({ position }: { position: ToastPosition }): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const clearance = useSyncExternalStore(toastClearance.subscribe, toastClearance.get);
  useEffect(presentActiveToast, []);
  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + CARD_GAP}
      bottomOffset={Math.max(insets.bottom + MIN_BOTTOM_OFFSET, clearance + CARD_GAP)}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : DURATIONS_MS.save }}
    />
  );
}
