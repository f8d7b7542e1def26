import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, type FontWeight, type TextVariant } from '@/constants/typography';
import { VARIANT_STYLES, WEIGHT_STYLES, useColorStyles } from './theme/textStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  // A fixed line height does not shrink, so text that is a fraction too tall would shrink to 4 pt.
  const variantStyle = textProps.adjustsFontSizeToFit
    ? { ...VARIANT_STYLES[variant], lineHeight: undefined }
    : VARIANT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, weight && WEIGHT_STYLES[weight], colorStyles[color], style]}
      {...textProps}
    />
  );
}
