import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors } from './useColors';
import { useIsDark } from './useIsDark';

/** Returns the `theme` prop of NavigationContainer for the active palette. */
export function useNavigationTheme(): Theme {
  const isDark = useIsDark();
  const colors = useColors();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.dangerSolid,
      },
    }),
    [colors, isDark],
  );
}
