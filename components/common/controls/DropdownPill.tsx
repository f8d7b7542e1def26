import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { PillBackground } from '@/components/common/PillBackground';
import { PressableScale } from '@/components/common/PressableScale';
import { TextSpan } from '@/components/common/TextSpan';
import { TONES, type Tone } from '@/constants/tones';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

interface DropdownPillProps {
  label: string;
  /** Lighter text before `label`, such as "From". */
  prefix?: string;
  icon?: IconName;
  tone?: Tone;
  /** Without it, the pill is disabled and has no chevron. */
  onPress?: () => void;
  'aria-label'?: string;
  className?: string;
}

export function DropdownPill({
  label,
  prefix,
  icon,
  tone = 'accent',
  onPress,
  'aria-label': accessibleLabel,
  className = '',
}: DropdownPillProps): ReactElement {
  const { foreground } = TONES[tone];
  return (
    <PressableScale
      aria-label={accessibleLabel}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className={`min-h-11 max-w-full shrink flex-row items-center gap-1.5 px-3.5 py-2 ${className}`}
    >
      <PillBackground buttonColors={TONES[tone]} verticalInset={tone === 'header' ? 0 : 4} />
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText
        variant="subhead"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {!!prefix && <TextSpan weight="medium">{prefix} </TextSpan>}
        {label}
      </AppText>
      {onPress && <Icon name="chevron-down" size={14} color={foreground} />}
    </PressableScale>
  );
}
