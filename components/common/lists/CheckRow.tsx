import type { ReactElement } from 'react';
import { CheckIndicator } from '@/components/common/controls/CheckIndicator';
import { SelectionPressable } from '@/components/common/controls/SelectionPressable';
import { SwitchIndicator } from '@/components/common/controls/SwitchIndicator';
import { getTogglePressableProps, type ToggleProps } from '@/components/common/controls/toggle';
import {
  getTitleInset,
  ROW_CONTENT_CLASS_NAME,
  RowContent,
  type RowContentProps,
} from './RowContent';
import { RowFrame } from './RowFrame';
import type { RowLayout } from './rowPosition';

export interface CheckRowProps
  extends
    Omit<ToggleProps, 'label'>,
    Pick<RowContentProps, 'icon' | 'tone' | 'leading'>,
    Partial<RowLayout> {
  title: string;
  subtitle?: string;
  role?: 'checkbox' | 'radio' | 'switch';
}

/** A row that is one checkbox, radio button or switch, labelled by `title`. */
export function CheckRow({
  role = 'checkbox',
  isChecked,
  onChange,
  isDisabled,
  position,
  variant,
  ...contentProps
}: CheckRowProps): ReactElement {
  const { title, subtitle, icon, leading } = contentProps;
  return (
    <RowFrame
      position={position}
      variant={variant}
      dividerInset={getTitleInset(Boolean(icon || leading))}
    >
      <SelectionPressable
        role={role}
        {...getTogglePressableProps({ label: title, isChecked, onChange, isDisabled })}
        accessibilityHint={subtitle}
        className={ROW_CONTENT_CLASS_NAME}
      >
        <RowContent
          {...contentProps}
          titleColor={isDisabled ? 'textSecondary' : 'textPrimary'}
          subtitleLineCount={3}
        />
        {role === 'switch' ? (
          <SwitchIndicator isChecked={isChecked} isDisabled={isDisabled} />
        ) : (
          <CheckIndicator isChecked={isChecked} />
        )}
      </SelectionPressable>
    </RowFrame>
  );
}
