import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { playHaptic } from '@/components/common/theme/haptics';

const DEFAULT_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;

export interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

/** Held outside React, because the toast host is remounted whenever a sheet opens or closes. */
let activeToast: ToastOptions | null = null;

export function showToast(options: ToastOptions): void {
  activeToast = options;
  if (options.tone === 'success') playHaptic('success');
  if (options.tone === 'danger') playHaptic('error');
  AccessibilityInfo.announceForAccessibility(options.message);
  presentActiveToast();
}

export function hideToast(): void {
  activeToast = null;
  Toast.hide();
}

/** Shows the active toast, if there is one, in the mounted toast host. */
export function presentActiveToast(): void {
  if (!activeToast) return;
  const { tone, action } = activeToast;
  const isExtended = action !== undefined || tone === 'danger' || tone === 'warning';
  Toast.show({
    props: activeToast,
    position: KeyboardController.isVisible() ? 'top' : undefined,
    visibilityTime: isExtended ? EXTENDED_DURATION_MS : DEFAULT_DURATION_MS,
    onHide: () => {
      activeToast = null;
    },
  });
}
