import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import type { OptionValue } from '@/components/common/controls/selection';
import { CheckRow, type CheckRowProps } from '@/components/common/lists/CheckRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

export interface SheetOption<Value extends OptionValue> extends Pick<
  CheckRowProps,
  'subtitle' | 'icon' | 'tone' | 'leading' | 'isDisabled'
> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value extends OptionValue> extends Omit<BottomSheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  value?: NoInfer<Value> | null;
  /** Called after `onClose`. */
  onChange: (value: NoInfer<Value>) => void;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  emptyMessage,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {options.length === 0 && (
        <AppText color="textSecondary" className="py-6 text-center">
          {emptyMessage}
        </AppText>
      )}
      <RowGroup variant="plain" className="-mt-2">
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <CheckRow
            key={optionValue}
            {...rowProps}
            role="radio"
            title={label}
            isChecked={optionValue === value}
            onChange={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
