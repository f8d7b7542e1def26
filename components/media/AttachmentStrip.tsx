import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Spinner } from '@/components/common/indicators/Spinner';
import { useSession } from '@/components/session/contexts';
import type { Attachment } from '@/domain/collections/media';
import { isPhotoOrVideo } from '@/domain/media/mediaTypes';
import { FileAttachment } from './FileAttachment';
import { MediaTile } from './MediaTile';
import { useOpenViewer } from './useOpenViewer';

const TILE_SIZE = 64;
const FILE_WIDTH = 200;

interface AttachmentStripProps {
  attachments: Attachment[];
  isPreparing: boolean;
  onRemove(attachment: Attachment): void;
}

/** The files that wait above a composer's input. */
export function AttachmentStrip({
  attachments,
  isPreparing,
  onRemove,
}: AttachmentStripProps): ReactElement {
  const { t } = useTranslation('media');
  const session = useSession();
  const openViewer = useOpenViewer();
  const items = attachments.map((attachment) => ({
    media: session.media.getOwnMedia(attachment),
    parent: null,
  }));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {items.map((item) => (
        <View key={item.media.id} className="pb-1 pr-4 pt-4">
          {isPhotoOrVideo(item.media) ? (
            <MediaTile
              {...item}
              width={TILE_SIZE}
              onPress={() => openViewer(items, item.media.id)}
            />
          ) : (
            <FileAttachment {...item} width={FILE_WIDTH} />
          )}
          <PressableScale
            aria-label={t('attach.remove', { name: item.media.name })}
            onPress={() => onRemove(item.media)}
            className="absolute right-0 top-0 h-11 w-11 items-end p-2"
          >
            <View className="h-6 w-6 items-center justify-center rounded-pill border-2 border-surface bg-surface-inverse">
              <Icon name="close" size={14} color="onPrimary" />
            </View>
          </PressableScale>
        </View>
      ))}
      {isPreparing && (
        <View className="mb-1 mt-4 h-16 w-16 items-center justify-center rounded-icon-tile bg-surface-muted">
          <Spinner />
        </View>
      )}
    </ScrollView>
  );
}
