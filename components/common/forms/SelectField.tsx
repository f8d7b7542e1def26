import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatLabelWithValue } from '@/components/common/accessibleLabels';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { PressableScale } from '@/components/common/PressableScale';
import { TextSpan } from '@/components/common/TextSpan';
import { Field, type FieldProps } from './Field';
import { FieldBox, type FieldBoxProps } from './FieldBox';

interface SelectFieldProps extends FieldProps, FieldBoxProps {
  label: string;
  value: string | null | undefined;
  /** Secondary text after `value`. In a narrow window it goes below `value`. */
  detail?: string;
  placeholder?: string;
  onPress: () => void;
}

/** A button that looks like a field and opens a picker. */
export function SelectField({
  value,
  detail,
  placeholder,
  onPress,
  icon,
  leading,
  trailing = <Icon name="chevron-down" size={16} color="textPrimary" />,
  hasWarning,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { label, error, warning } = fieldProps;
  const isNarrow = useIsNarrowWindow();
  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={formatLabelWithValue(label, value)}
        accessibilityHint={error || warning}
        disabled={isDisabled}
        onPress={() => onPress()}
      >
        <FieldBox
          icon={icon}
          leading={leading}
          trailing={trailing}
          isDisabled={isDisabled}
          hasError={Boolean(error)}
          hasWarning={hasWarning || Boolean(warning)}
        >
          <View className="flex-1 py-0.5">
            <AppText
              variant="input"
              color={value ? 'textPrimary' : 'textSecondary'}
              numberOfLines={2}
            >
              {value || placeholder}
              {!!detail && !isNarrow && <TextSpan color="textSecondary"> · {detail}</TextSpan>}
            </AppText>
            {!!detail && isNarrow && (
              <AppText variant="footnote" color="textSecondary">
                {detail}
              </AppText>
            )}
          </View>
        </FieldBox>
      </PressableScale>
    </Field>
  );
}
