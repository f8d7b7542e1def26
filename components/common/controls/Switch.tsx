import type { ReactElement } from 'react';
import { SelectionPressable } from './SelectionPressable';
import { SwitchIndicator } from './SwitchIndicator';
import { getTogglePressableProps, type ToggleProps } from './toggle';

export function Switch(props: ToggleProps): ReactElement {
  return (
    <SelectionPressable
      role="switch"
      {...getTogglePressableProps(props)}
      className="h-11 justify-center"
    >
      <SwitchIndicator isChecked={props.isChecked} isDisabled={props.isDisabled} />
    </SelectionPressable>
  );
}
