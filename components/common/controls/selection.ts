import type { IconName } from '@/components/common/Icon';

export type OptionValue = string | number | null;

export interface SelectionOption<Value extends OptionValue> {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
}

/** Props of a control that selects one of `options`. */
export interface SelectionProps<Value extends OptionValue> {
  options: readonly SelectionOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
