import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/tones';
import { Icon, type IconName } from './Icon';
import { PillBackground } from './PillBackground';
import { PressableScale } from './PressableScale';
import { formatLabelWithCount } from './accessibleLabels';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { CountBadge } from './indicators/CountBadge';
import { Spinner } from './indicators/Spinner';

const ICON_SIZE_RATIO = 0.48;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: number;
  iconSize?: number;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  variant = 'subtle',
  tone = 'neutral',
  size = MIN_TOUCH_TARGET,
  iconSize = Math.round(size * ICON_SIZE_RATIO),
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement {
  const buttonColors = getButtonColors(variant, tone, isDisabled);
  return (
    <PressableScale
      aria-label={formatLabelWithCount(label, badgeCount)}
      aria-busy={isLoading}
      testID={testID}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <PillBackground buttonColors={buttonColors} />
      {isLoading ? (
        <Spinner color={buttonColors.foreground} />
      ) : (
        <Icon name={icon} size={iconSize} color={buttonColors.foreground} />
      )}
      {badgeCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 rounded-pill bg-surface p-0.5">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </PressableScale>
  );
}
