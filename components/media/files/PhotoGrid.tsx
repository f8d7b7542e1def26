import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { MediaTile } from '@/components/media/MediaTile';
import { TILE_GAP, getTileWidth } from '@/components/media/tileLayout';
import { SCREEN_PADDING } from '@/constants/layout';
import type { FileItem } from '@/services/files/files.queries';

export const PHOTO_COLUMN_COUNT = 3;

interface PhotoGridProps {
  files: FileItem[];
  onOpen(file: FileItem): void;
  onShowActions(file: FileItem): void;
}

/** Square tiles across the padded width of the screen. */
export function PhotoGrid({ files, onOpen, onShowActions }: PhotoGridProps): ReactElement {
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  return (
    <View className="flex-row flex-wrap" style={{ gap: TILE_GAP, paddingBottom: TILE_GAP }}>
      {files.map((file) => (
        <MediaTile
          key={file.id}
          media={file.media}
          parent={file.parent}
          width={getTileWidth(rowWidth, PHOTO_COLUMN_COUNT)}
          onPress={() => onOpen(file)}
          onLongPress={() => onShowActions(file)}
        />
      ))}
    </View>
  );
}
