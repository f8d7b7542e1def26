import '@/global.css';
import '@/i18n/i18n';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { colorScheme } from 'nativewind';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '@/components/common/overlays/OverlayProvider';
import { FONT_FAMILIES } from '@/constants/typography';
import { ThemeView } from './ThemeView';
import { IsDarkContext } from './useIsDark';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  ...Ionicons.font,
};

interface DesignSystemProviderProps {
  appearance: 'system' | 'light' | 'dark';
  /** Called once, when `children` first render, so that the splash screen can be hidden. */
  onReady?: () => void;
  children: ReactNode;
}

export function DesignSystemProvider({
  appearance,
  onReady,
  children,
}: DesignSystemProviderProps): ReactElement | null {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error, text falls back to the system font and the app remains usable.
  const isReady = areFontsLoaded || fontError !== null;

  const notifyReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) notifyReady();
  }, [isReady]);

  // System views, such as Android's date dialog and the iOS share sheet, follow this setting.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <IsDarkContext value={scheme === 'dark'}>
            <ThemeView>
              <OverlayProvider>{children}</OverlayProvider>
            </ThemeView>
          </IsDarkContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
