import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/components/common/layout/useIsShortWindow';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { playHaptic } from '@/components/common/theme/haptics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

const BACKGROUND_CLASS_NAMES = {
  plain: 'bg-on-primary-subtle',
  answer: 'bg-success-solid',
  end: 'bg-danger-solid',
};
const HANDSET_DOWN_STYLE = { transform: [{ rotate: '135deg' }] };

interface CallControlProps {
  label: string;
  icon: IconName;
  variant?: keyof typeof BACKGROUND_CLASS_NAMES;
  /** Makes the control a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A round button with its label, on the call gradient. */
export function CallControl({
  label,
  icon,
  variant = 'plain',
  isOn,
  isDisabled = false,
  onPress,
}: CallControlProps): ReactElement {
  const size = useIsShortWindow() ? 60 : 74;
  return (
    <PressableScale
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('light');
        onPress();
      }}
      className="w-24"
    >
      <View className={`items-center gap-1.5 ${isDisabled ? 'opacity-40' : ''}`}>
        <View
          className={`items-center justify-center rounded-pill ${isOn ? 'bg-selected' : BACKGROUND_CLASS_NAMES[variant]}`}
          style={{ width: size, height: size }}
        >
          <View style={variant === 'end' && HANDSET_DOWN_STYLE}>
            <Icon name={icon} size={size * 0.4} color={isOn ? 'onSelected' : 'onPrimary'} />
          </View>
        </View>
        <AppText
          variant="subhead"
          weight="medium"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="text-center"
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}
