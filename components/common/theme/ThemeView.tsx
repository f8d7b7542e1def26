import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useIsDark } from './useIsDark';

const LIGHT_VARIABLES = vars(LIGHT_COLORS);
const DARK_VARIABLES = vars(DARK_COLORS);

/** Root view of a window. Defines the CSS variables that the Tailwind colour classes read. */
export function ThemeView({ children }: PropsWithChildren): ReactElement {
  const isDark = useIsDark();
  return (
    <View className="flex-1" style={isDark ? DARK_VARIABLES : LIGHT_VARIABLES}>
      {children}
    </View>
  );
}
