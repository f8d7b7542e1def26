import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. A card needs a bounded height for its lists to recycle rows. */
const DEFAULT_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** The JavaScript stack navigator ignores the system's reduced-motion setting. */
const REDUCED_MOTION_OPTIONS: StackNavigationOptions = { ...DEFAULT_OPTIONS, animation: 'fade' };

/** Returns the options of every stack screen. They take precedence over a screen's own. */
export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? REDUCED_MOTION_OPTIONS : DEFAULT_OPTIONS;
}
