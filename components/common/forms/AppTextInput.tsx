import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useColors } from '@/components/common/theme/useColors';
import { useIsDark } from '@/components/common/theme/useIsDark';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/typography';

/** The enclosing field shows the focus state. */
const NO_OUTLINE_STYLE = { outlineStyle: 'solid', outlineWidth: 0 } as const;

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInputInstance>;
}

/** A TextInput with the theme's font and colours, and no frame. */
export function AppTextInput({
  variant = 'input',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <TextInput
      // Most fields describe a customer, and autofill would offer the member's own details.
      autoComplete="off"
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { ...font, ...NO_OUTLINE_STYLE, color: colors.textPrimary },
        inputProps.multiline && { lineHeight },
        style,
      ]}
      {...inputProps}
    />
  );
}
