import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

const TITLE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  className: 'text-center',
};

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces `title` and `subtitle`, and is aligned to the start. */
  titleContent?: ReactNode;
  actions?: ReactNode;
  /** Overrides the back or close button's default, `navigation.goBack()`. */
  onBack?: () => void;
  /** Rendered below the title bar. */
  children?: ReactNode;
}

interface HeaderBarProps extends Omit<HeaderProps, 'onBack' | 'children'> {
  leading?: ReactNode;
  isOnGradient?: boolean;
}

/** The row of a header that holds its back button, title and actions. */
export function HeaderBar({
  leading,
  title,
  subtitle,
  titleContent,
  actions,
  isOnGradient = false,
}: HeaderBarProps): ReactElement {
  if (titleContent) {
    return (
      <View className="min-h-11 flex-row items-center gap-2">
        {leading}
        <View className="flex-1">{titleContent}</View>
        {actions}
      </View>
    );
  }
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {leading}
      <View className="flex-1">
        {!!title && (
          <AppText
            role="heading"
            variant="headline"
            color={isOnGradient ? 'onPrimary' : 'textPrimary'}
            {...TITLE_PROPS}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="footnote"
            weight="medium"
            color={isOnGradient ? 'onPrimary' : 'textSecondary'}
            {...TITLE_PROPS}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}
