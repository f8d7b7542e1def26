import { useState, type ReactElement } from 'react';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { FieldBox, type FieldBoxProps } from './FieldBox';

export interface TextFieldProps
  extends Omit<AppTextInputProps, 'className'>, FieldProps, FieldBoxProps {
  label: string;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  className,
  icon,
  leading,
  trailing,
  hasWarning = Boolean(warning),
  isDisabled = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const heightClassName = inputProps.multiline ? 'max-h-48 min-h-[92px] py-3' : 'min-h-[50px] py-2';
  return (
    <Field label={label} error={error} warning={warning} hint={hint} className={className}>
      <FieldBox
        icon={icon}
        leading={leading}
        trailing={trailing}
        hasError={Boolean(error)}
        hasWarning={hasWarning}
        isFocused={isFocused}
        isDisabled={isDisabled}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error || warning || hint}
          readOnly={isDisabled}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`relative min-w-0 flex-1 px-0 ${heightClassName}`}
        />
      </FieldBox>
    </Field>
  );
}
