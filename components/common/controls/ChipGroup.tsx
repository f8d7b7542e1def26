import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from '@/components/common/forms/Field';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { Chip, type ChipProps } from './Chip';
import type { OptionValue, SelectionProps } from './selection';

interface ChipGroupProps<Value extends OptionValue>
  extends SelectionProps<Value>, FieldProps, Pick<ChipProps, 'variant' | 'countColor'> {
  /** Widens the chips to fill each line. */
  isStretched?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  variant,
  countColor,
  isStretched = false,
  ...fieldProps
}: ChipGroupProps<Value>): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        className={`-my-1 flex-row flex-wrap ${isNarrow ? 'gap-x-1' : 'gap-x-1.5'}`}
      >
        {options.map(({ value: optionValue, ...option }) => (
          <Chip
            key={optionValue}
            {...option}
            role="radio"
            variant={variant}
            countColor={countColor}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            isStretched={isStretched}
          />
        ))}
      </View>
    </Field>
  );
}
