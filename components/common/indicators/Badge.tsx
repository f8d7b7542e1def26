import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { useColors } from '@/components/common/theme/useColors';
import { TONES, type Tone } from '@/constants/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className={`min-h-[22px] max-w-full flex-row items-center gap-1 rounded-input px-2 py-0.5 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
