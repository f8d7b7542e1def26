import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { SECOND_MS } from '@/domain/time';
import { formatTimer } from '@/i18n/formatTimer';

interface VideoOverlayProps {
  durationMs: number | null;
  isCompact: boolean;
}

/** The play symbol and duration over a video's thumbnail. */
export function VideoOverlay({ durationMs, isCompact }: VideoOverlayProps): ReactElement {
  return (
    <>
      <View
        className={`items-center justify-center rounded-pill bg-scrim pl-0.5 ${isCompact ? 'h-6 w-6' : 'h-10 w-10'}`}
      >
        <Icon name="play" size={isCompact ? 12 : 20} color="onPrimary" />
      </View>
      {durationMs !== null && !isCompact && (
        <View className="absolute bottom-1 right-1 rounded-pill bg-scrim px-1.5">
          <AppText
            variant="caption"
            weight="semibold"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatTimer(Math.round(durationMs / SECOND_MS))}
          </AppText>
        </View>
      )}
    </>
  );
}
