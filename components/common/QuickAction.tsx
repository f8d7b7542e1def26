import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

interface QuickActionProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon tile above a label. Takes an equal share of the width of a row. */
export function QuickAction({
  label,
  icon,
  tone,
  isDisabled = false,
  onPress,
}: QuickActionProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1"
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} size={44} />
      <AppText
        variant="footnote"
        weight="semibold"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color={isDisabled ? 'textSecondary' : 'textPrimary'}
        className="text-center"
      >
        {label}
      </AppText>
    </PressableScale>
  );
}
