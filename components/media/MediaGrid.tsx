import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import type { Media } from '@/domain/collections/media';
import type { MediaParent } from '@/domain/media/mediaParents';
import { isPhotoOrVideo } from '@/domain/media/mediaTypes';
import { FileAttachment } from './FileAttachment';
import { MediaTile } from './MediaTile';
import { TILE_GAP, getMessageTileSize } from './tileLayout';
import { useOpenViewer } from './useOpenViewer';

const MAX_GRID_WIDTH = 278;
/** The thread's padding, an avatar, and the margin opposite a bubble. */
const THREAD_INSET = 96;

interface MediaGridProps {
  media: Media[];
  parent: MediaParent;
  onLongPress?(): void;
}

/** A message's attachments: photos and videos as tiles, then the other files. */
export function MediaGrid({ media, parent, onLongPress }: MediaGridProps): ReactElement | null {
  const openViewer = useOpenViewer();
  const gridWidth = Math.min(MAX_GRID_WIDTH, useWindowDimensions().width - THREAD_INSET);
  if (media.length === 0) return null;

  const items = media.map((entry) => ({ media: entry, parent }));
  const tiles = media.filter(isPhotoOrVideo);
  const files = media.filter((entry) => !isPhotoOrVideo(entry));
  return (
    <View className="flex-row flex-wrap" style={{ maxWidth: gridWidth, gap: TILE_GAP }}>
      {tiles.map((tile, index) => (
        <MediaTile
          key={tile.id}
          media={tile}
          parent={parent}
          {...getMessageTileSize(tiles, index, gridWidth)}
          onPress={() => openViewer(items, tile.id)}
          onLongPress={onLongPress}
        />
      ))}
      {files.map((file) => (
        <FileAttachment
          key={file.id}
          media={file}
          parent={parent}
          width={gridWidth}
          onLongPress={onLongPress}
        />
      ))}
    </View>
  );
}
