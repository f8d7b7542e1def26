import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Clears a composer or the call controls, on a screen that does not call `useToastClearance`. */
const DEFAULT_BOTTOM_OFFSET = 144;

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', pointerEvents: 'box-none' },
});

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <OffsetToastCard {...props} />,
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
      bottomOffset={0}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : DURATIONS_MS.save }}
    />
  );
}

/** Toast reads `bottomOffset` only when a toast appears, whereas this margin follows the screen. */
function OffsetToastCard(options: ToastOptions): ReactElement {
  const insets = useSafeAreaInsets();
  const clearance = useSyncExternalStore(toastClearance.subscribe, toastClearance.get);
  const marginBottom = clearance > 0 ? clearance + CARD_GAP : insets.bottom + DEFAULT_BOTTOM_OFFSET;
  return (
    <View style={[styles.container, { marginBottom }]}>
      <ToastCard {...options} />
    </View>
  );
}
