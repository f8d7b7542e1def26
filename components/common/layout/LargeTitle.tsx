import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

interface LargeTitleProps {
  title?: string;
  /** Makes the title a button with a chevron. */
  onPress?: () => void;
}

export function LargeTitle({ title, onPress }: LargeTitleProps): ReactElement {
  const heading = (
    <AppText
      role="heading"
      variant="titleLarge"
      color="onPrimary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      className="shrink pl-1"
    >
      {title}
    </AppText>
  );
  if (!onPress) return heading;
  return (
    <PressableScale
      onPress={() => onPress()}
      className="min-h-11 max-w-full flex-row items-center gap-1 self-start"
    >
      {heading}
      <Icon name="chevron-down" size={18} color="onPrimary" />
    </PressableScale>
  );
}
