import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { useToastClearance } from '@/components/common/overlays/useToastClearance';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

const FOOTER_PADDING = 12;

interface ScreenFooterProps {
  /** Centred text above the buttons. */
  hint?: string;
  children: ReactNode;
}

/** Holds the main actions at the bottom of a screen, above the safe area. */
export function ScreenFooter({ hint, children }: ScreenFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const measureHeight = useToastClearance();
  return (
    <View
      onLayout={measureHeight}
      className="gap-2 border-t border-border bg-surface px-4"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: bottom + FOOTER_PADDING }}
    >
      {!!hint && (
        <AppText
          variant="footnote"
          color="textSecondary"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center"
        >
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}
