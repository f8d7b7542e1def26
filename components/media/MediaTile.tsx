import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Gradient } from '@/components/common/Gradient';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { DURATIONS_MS } from '@/constants/motion';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { getPoster } from '@/domain/media/attachments';
import { TransferProgressBar } from './TransferProgressBar';
import { VideoOverlay } from './VideoOverlay';
import type { MediaItem } from './routes';
import { useMediaActions } from './useMediaActions';
import { useMediaUri } from './useMediaUri';

/** A narrower tile has no room for text. */
const MIN_LABELLED_WIDTH = 72;
const STATUS_ICONS = {
  loading: 'image-outline',
  offline: 'cloud-offline-outline',
  error: 'refresh',
} as const;

interface MediaTileProps extends MediaItem {
  width: number;
  height?: number;
  label?: string;
  onPress(): void;
  onLongPress?(): void;
}

/** The thumbnail of a photo or video. A tap retries a failed load. */
export function MediaTile({
  media,
  parent,
  width,
  height = width,
  label,
  onPress,
  onLongPress,
}: MediaTileProps): ReactElement {
  const { t } = useTranslation('media');
  const { retryCopy } = useMediaActions();
  const isPlayable = media.type === 'video' && (media.copy_status ?? 'copied') === 'copied';
  const { uri, status, retry } = useMediaUri(isPlayable ? getPoster(media) : media, parent);
  const isCompact = width < MIN_LABELLED_WIDTH;
  const isReceiving = media.copy_status === 'pending';

  function handlePress(): void {
    if (media.copy_status === 'failed') retryCopy({ media, parent });
    else if (status === 'error' && !isPlayable) retry();
    else if (!isReceiving) onPress();
  }

  return (
    <PressableScale
      aria-label={label ?? t('tile.label', { type: t(`types.${media.type}`), name: media.name })}
      onPress={handlePress}
      onLongPress={onLongPress}
      className={`items-center justify-center gap-0.5 overflow-hidden bg-surface-muted ${isCompact ? 'rounded-icon-tile' : 'rounded-input'}`}
      style={{ width, height }}
    >
      {isPlayable && !uri && <Gradient variant="call" style={StyleSheet.absoluteFill} />}
      {uri !== null && (
        <Image
          source={{ uri }}
          recyclingKey={media.url}
          cachePolicy="memory"
          transition={DURATIONS_MS.fade}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isPlayable && <VideoOverlay durationMs={media.duration_ms} isCompact={isCompact} />}
      {!isPlayable && status !== 'ready' && (
        <>
          <Icon name={STATUS_ICONS[status]} size={22} />
          {!isCompact && (status !== 'loading' || isReceiving) && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="px-0.5 text-center"
            >
              {status === 'loading' ? t('transfer.receiving') : t(`tile.${status}`)}
            </AppText>
          )}
        </>
      )}
      {!isCompact && (
        <TransferProgressBar
          media={media}
          isOverlay={isPlayable || uri !== null}
          className="absolute inset-x-2.5 top-2.5"
        />
      )}
    </PressableScale>
  );
}
