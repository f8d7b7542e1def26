import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CARD_GAP,
  FLOATING_ACTION_BUTTON_SIZE,
  LIST_BOTTOM_INSET,
  SCREEN_PADDING,
} from '@/constants/layout';
import { useTabBarHeight } from './useTabBarHeight';

/** Returns the bottom padding that clears the safe area and, in a tab, the tab bar and "+". */
export function useListBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  if (!isInTab) return bottom + SCREEN_PADDING;
  return Math.max(LIST_BOTTOM_INSET, tabBarHeight + FLOATING_ACTION_BUTTON_SIZE + 2 * CARD_GAP);
}
