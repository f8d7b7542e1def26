import { cssInterop } from 'nativewind';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATIONS_MS, PRESSED_SCALE } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const TRANSITION_STYLE: CSSTransitionProperties = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: DURATIONS_MS.press,
};
const FADED_STYLE = { opacity: 0.8 };
// On Android, a transition from an undefined transform starts at its end value.
const UNSCALED_STYLE = { transform: [{ scale: 1 }] };
const SCALED_STYLE = { transform: [{ scale: PRESSED_SCALE }] };

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  className?: string;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** A button that shrinks and fades while it is pressed. With reduced motion it only fades. */
export function PressableScale({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        style,
        TRANSITION_STYLE,
        isPressed && FADED_STYLE,
        isPressed && !isMotionReduced ? SCALED_STYLE : UNSCALED_STYLE,
      ]}
    />
  );
}

cssInterop(PressableScale, { className: 'style' });
