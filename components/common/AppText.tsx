import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from './theme/useColors';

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
  const colors = useColors();
  const typography = TYPOGRAPHY[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : typography.fontFamily;
  // A fixed line height does not shrink, so text that is a fraction too tall would shrink to 4 pt.
  const lineHeight = textProps.adjustsFontSizeToFit ? undefined : typography.lineHeight;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ ...typography, fontFamily, lineHeight, color: colors[color] }, style]}
      {...textProps}
    />
  );
}
