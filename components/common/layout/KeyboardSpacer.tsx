import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardSpacerProps {
  /** False below a list, whose own padding clears the safe area. */
  hasSafeArea?: boolean;
}

/** Placed at the bottom of the window, takes the height of the keyboard or of the safe area. */
export function KeyboardSpacer({ hasSafeArea = true }: KeyboardSpacerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const minHeight = hasSafeArea ? bottom : 0;
  // The library reports the keyboard's height as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(-keyboardTranslation.get(), minHeight),
  }));
  return <Animated.View style={style} />;
}
