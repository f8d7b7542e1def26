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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ ...typography, fontFamily, color: colors[color] }, style]}
      {...textProps}
    />
  );
}
