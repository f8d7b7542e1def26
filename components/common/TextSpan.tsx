import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { AppTextProps } from './AppText';
import { WEIGHT_STYLES, useColorStyles } from './theme/textStyles';

/** A run of text inside AppText. Inherits every style that it does not override. */
export function TextSpan({
  color,
  weight,
  style,
  ...textProps
}: Omit<AppTextProps, 'variant'>): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      style={[color && colorStyles[color], weight && WEIGHT_STYLES[weight], style]}
      {...textProps}
    />
  );
}
