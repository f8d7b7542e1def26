import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useIsDark } from '@/components/common/theme/useIsDark';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Sets the status bar style only while its screen is focused, as other screens stay mounted. */
export function FocusedStatusBar({
  isOnGradient = false,
}: {
  isOnGradient?: boolean;
}): ReactElement | null {
  const isDark = useIsDark();
  const isFocused = useIsScreenFocused();
  return isFocused ? <StatusBar style={isOnGradient || isDark ? 'light' : 'dark'} /> : null;
}
