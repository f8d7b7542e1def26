import type { StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. A card needs a bounded height for its lists to recycle rows. */
const DEFAULT_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/**
 * The JavaScript stack navigator ignores the system's setting. With "Reduce Motion", iOS cross-fades
 * its screens; with "Remove animations", Android has no transition.
 */
const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  ...DEFAULT_OPTIONS,
  animation: Platform.OS === 'ios' ? 'fade' : 'none',
};

/** Returns the options of every stack screen. They take precedence over a screen's own. */
export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? REDUCED_MOTION_OPTIONS : DEFAULT_OPTIONS;
}
