import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '@/constants/motion';
import type { ToggleProps } from './toggle';

const CHECKED_THUMB_OFFSET = 20;

/** The track and thumb of a Switch, for a row that is itself the control. */
export function SwitchIndicator({
  isChecked,
  isDisabled = false,
}: Pick<ToggleProps, 'isChecked' | 'isDisabled'>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const colorClassName = isChecked ? 'bg-primary' : 'bg-border-strong';
  const opacityClassName = isDisabled ? 'opacity-50' : 'opacity-100';
  return (
    <View
      className={`h-[30px] w-[50px] items-start rounded-pill p-[3px] ${colorClassName} ${opacityClassName}`}
    >
      <Animated.View
        style={{
          transform: [{ translateX: isChecked ? CHECKED_THUMB_OFFSET : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : DURATIONS_MS.selection,
          transitionTimingFunction: 'ease-out',
        }}
      >
        <View className="h-6 w-6 rounded-pill bg-on-primary" />
      </Animated.View>
    </View>
  );
}
