import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckIndicator } from './CheckIndicator';
import { SelectionPressable } from './SelectionPressable';
import { getTogglePressableProps, type ToggleProps } from './toggle';

export function Checkbox(props: ToggleProps): ReactElement {
  return (
    <SelectionPressable
      role="checkbox"
      {...getTogglePressableProps(props)}
      className="h-11 w-11 items-center justify-center"
    >
      <View className={props.isDisabled ? 'opacity-50' : 'opacity-100'}>
        <CheckIndicator isChecked={props.isChecked} />
      </View>
    </SelectionPressable>
  );
}
