import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeView } from '@/components/common/theme/ThemeView';

interface ModalWindowProps {
  /** Must be true on mount. */
  isVisible: boolean;
  label?: string;
  /** Called for Android back. */
  onRequestClose: () => void;
  /** Called once the native window is gone and another one can be presented. */
  onDismissed: () => void;
  children: ReactNode;
}

/**
 * A transparent native window with its own gesture root and theme variables. It also measures its
 * own safe area, because a screen below the call bar has no top inset to inherit.
 */
export function ModalWindow({
  isVisible,
  label,
  onRequestClose,
  onDismissed,
  children,
}: ModalWindowProps): ReactElement {
  // Only iOS dismisses asynchronously, and Android never calls Modal's onDismiss.
  const isDismissalAsync = Platform.OS === 'ios';
  const notifyDismissed = useEffectEvent(onDismissed);
  useEffect(() => {
    if (!isVisible && !isDismissalAsync) notifyDismissed();
  }, [isDismissalAsync, isVisible]);

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onRequestClose}
      onDismiss={isDismissalAsync ? onDismissed : undefined}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeView>{children}</ThemeView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
