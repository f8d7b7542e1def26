export interface ToggleProps {
  /** Read by screen readers; not shown. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

interface TogglePressableProps {
  'aria-label': string;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function getTogglePressableProps({
  label,
  isChecked,
  onChange,
  isDisabled = false,
}: ToggleProps): TogglePressableProps {
  return {
    'aria-label': label,
    isSelected: isChecked,
    disabled: isDisabled,
    onPress: () => onChange(!isChecked),
  };
}
