import { StyleSheet, type TextStyle } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ColorName } from '@/constants/colors';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/typography';
import { useIsDark } from './useIsDark';

export const VARIANT_STYLES = StyleSheet.create(TYPOGRAPHY);
export const WEIGHT_STYLES = createStyles('fontFamily', FONT_FAMILIES);
const LIGHT_COLOR_STYLES = createStyles('color', LIGHT_COLORS);
const DARK_COLOR_STYLES = createStyles('color', DARK_COLORS);

export function useColorStyles(): Record<ColorName, TextStyle> {
  return useIsDark() ? DARK_COLOR_STYLES : LIGHT_COLOR_STYLES;
}

/** Returns one style for each of `valuesByName`, which sets `property` to that value. */
function createStyles<Name extends string>(
  property: 'color' | 'fontFamily',
  valuesByName: Record<Name, string>,
): Record<Name, TextStyle> {
  const entries = Object.entries(valuesByName).map(([name, value]) => [
    name,
    { [property]: value },
  ]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, TextStyle>;
}
