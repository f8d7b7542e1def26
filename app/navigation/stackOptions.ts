import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens draw their own headers. A card needs a bounded height for its lists to recycle rows. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
