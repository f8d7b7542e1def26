import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useColors } from '@/components/common/theme/useColors';
import type { ColorName } from '@/constants/colors';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  background?: ColorName;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({
  count,
  background = 'dangerSolid',
}: CountBadgeProps): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View
      className="h-5 min-w-5 items-center justify-center rounded-pill px-[5px]"
      style={{ backgroundColor: colors[background] }}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
