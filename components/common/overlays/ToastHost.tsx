import { useEffect, type ReactElement } from 'react';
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

/** Clears the tab bar and "+" button, a composer, or a footer with two buttons. */
const BOTTOM_OFFSET = 144;

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost({ position }: { position: ToastPosition }): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useEffect(presentActiveToast, []);
  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + CARD_GAP}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : DURATIONS_MS.save }}
    />
  );
}
