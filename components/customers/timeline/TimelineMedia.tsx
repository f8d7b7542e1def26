import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/common/indicators/Badge';
import { MediaTile } from '@/components/media/MediaTile';
import { useOpenViewer } from '@/components/media/useOpenViewer';
import type { Message, Note } from '@/domain/documents';
import { isPhotoOrVideo } from '@/domain/media/mediaTypes';

const THUMBNAIL_SIZE = 52;

interface TimelineMediaProps {
  collection: 'messages' | 'notes';
  document: Message | Note;
}

export function TimelineMedia({ collection, document }: TimelineMediaProps): ReactElement | null {
  const openViewer = useOpenViewer();
  if (document.media.length === 0) return null;
  const items = document.media.map((media) => ({ media, parent: { collection, id: document.id } }));
  return (
    <View className="flex-row flex-wrap items-center gap-1 pt-0.5">
      {items.map(({ media, parent }) =>
        isPhotoOrVideo(media) ? (
          <MediaTile
            key={media.id}
            media={media}
            parent={parent}
            width={THUMBNAIL_SIZE}
            onPress={() => openViewer(items, media.id)}
          />
        ) : (
          <Badge key={media.id} icon="attach" label={media.name} />
        ),
      )}
    </View>
  );
}
