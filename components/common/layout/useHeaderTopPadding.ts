import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TOP_PADDING = 12;
const STATUS_BAR_GAP = 6;

export function useHeaderTopPadding(): number {
  return Math.max(useSafeAreaInsets().top + STATUS_BAR_GAP, MIN_TOP_PADDING);
}
