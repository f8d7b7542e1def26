import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/common/indicators/Spinner';
import { TransferProgressBar } from '@/components/media/TransferProgressBar';
import type { MediaItem } from '@/components/media/routes';
import { useMediaUri } from '@/components/media/useMediaUri';
import { getPoster } from '@/domain/media/attachments';
import { ViewerMessage } from './ViewerMessage';
import { ViewerVideo } from './ViewerVideo';
import { ZoomablePhoto } from './ZoomablePhoto';
import type { ZoomOptions } from './useZoomGesture';

interface ViewerPageProps extends ZoomOptions {
  item: MediaItem;
  isActive: boolean;
}

/** One photo or video. A video is downloaded only once its page is the active one. */
export function ViewerPage({
  item: { media, parent },
  isActive,
  ...zoomOptions
}: ViewerPageProps): ReactElement {
  const isVideo = media.type === 'video';
  const { uri, status, retry } = useMediaUri(isVideo && !isActive ? null : media, parent);
  const poster = useMediaUri(getPoster(media), parent);

  if (status === 'offline') return <ViewerMessage kind="offline" />;
  if (status === 'error') return <ViewerMessage kind="error" onRetry={retry} />;
  if (uri && isVideo)
    return <ViewerVideo uri={uri} width={zoomOptions.width} height={zoomOptions.height} />;
  if (uri) return <ZoomablePhoto uri={uri} label={media.name} {...zoomOptions} />;
  return (
    <View className="flex-1 items-center justify-center">
      {poster.uri !== null && (
        <Image
          source={{ uri: poster.uri }}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="gap-3 rounded-card bg-scrim p-5">
        <Spinner color="onPrimary" />
        <TransferProgressBar media={media} isOverlay className="w-32" />
      </View>
    </View>
  );
}
