import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { FONT_FAMILIES } from '@/constants/typography';
import type { AppTextProps } from './AppText';
import { useColors } from './theme/useColors';

/** A run of text inside AppText. Inherits every style that it does not override. */
export function TextSpan({
  color,
  weight,
  style,
  ...textProps
}: Omit<AppTextProps, 'variant'>): ReactElement {
  const colors = useColors();
  return (
    <Text
      style={[
        color && { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
