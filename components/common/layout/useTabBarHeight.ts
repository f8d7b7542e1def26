import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_HEIGHT = 68;

// The upper part of the iOS home indicator's inset is empty; Android's navigation bar fills its own.
const SAFE_AREA_OVERLAP = Platform.OS === 'android' ? 0 : 14;

export function useTabBarHeight(): number {
  const { bottom } = useSafeAreaInsets();
  return CONTENT_HEIGHT + Math.max(bottom - SAFE_AREA_OVERLAP, 0);
}
