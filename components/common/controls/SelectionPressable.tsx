import type { ReactElement } from 'react';
import { PressableScale, type PressableScaleProps } from '@/components/common/PressableScale';
import { playHaptic } from '@/components/common/theme/haptics';

interface SelectionPressableProps extends PressableScaleProps {
  role: 'tab' | 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
  onPress: () => void;
}

/** A control with a selected state, which it reports to screen readers and confirms by haptic. */
export function SelectionPressable({
  role,
  isSelected,
  onPress,
  ...pressableProps
}: SelectionPressableProps): ReactElement {
  const stateProps =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <PressableScale
      role={role}
      {...stateProps}
      {...pressableProps}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    />
  );
}
