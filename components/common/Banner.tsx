import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES } from '@/constants/tones';
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme/useColors';

const DEFAULT_ICONS = {
  assistant: 'sparkles',
  warning: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
  info: 'information-circle',
  accent: 'information-circle',
  neutral: 'information-circle',
} as const;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonAction;
  /** Square corners, for a banner that spans the screen. */
  isFullWidth?: boolean;
  className?: string;
}

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  isFullWidth = false,
  className = '',
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const shapeClassName = isFullWidth ? '' : 'rounded-input';
  const maxFontScale = isFullWidth ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      className={`min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 py-1 pl-3.5 pr-3 ${shapeClassName} ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      <View className="min-h-9 grow basis-40 flex-row items-center gap-2.5 py-1.5">
        <Icon name={icon} color={foreground} />
        <View className="flex-1">
          <AppText
            variant="subhead"
            weight="semibold"
            color={foreground}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </AppText>
          {!!message && (
            <AppText variant="caption" color={foreground} maxFontSizeMultiplier={maxFontScale}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button {...action} tone={tone} size="compact" />}
    </View>
  );
}
