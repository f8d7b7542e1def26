import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useListBottomInset } from '@/components/common/layout/useListBottomInset';
import { MediaTile } from '@/components/media/MediaTile';
import type { MediaItem } from '@/components/media/routes';

const THUMBNAIL_SIZE = 48;
/** A thumbnail with its selection border and padding. */
const CELL_WIDTH = 56;

interface ViewerFooterProps {
  items: MediaItem[];
  activeIndex: number;
  onSelect(index: number): void;
}

/** The file's name and, for several files, its position and a strip of thumbnails. */
export function ViewerFooter({ items, activeIndex, onSelect }: ViewerFooterProps): ReactElement {
  const { t } = useTranslation('media');
  const paddingBottom = useListBottomInset();
  const listRef = useRef<FlatList<MediaItem>>(null);
  const hasSeveralItems = items.length > 1;

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
  }, [activeIndex]);

  return (
    <View className="gap-2.5 px-4 pt-3" style={{ paddingBottom }}>
      <View className="flex-row justify-center gap-2">
        <AppText
          variant="footnote"
          weight="medium"
          color="onPrimary"
          numberOfLines={1}
          className="shrink"
        >
          {items[activeIndex]?.media.name}
        </AppText>
        {hasSeveralItems && (
          <AppText variant="footnote" color="onPrimarySecondary">
            {t('viewer.position', { position: activeIndex + 1, total: items.length })}
          </AppText>
        )}
      </View>
      {hasSeveralItems && (
        <FlatList
          ref={listRef}
          horizontal
          data={items}
          keyExtractor={({ media }) => media.url}
          getItemLayout={(_items, index) => ({
            index,
            length: CELL_WIDTH,
            offset: index * CELL_WIDTH,
          })}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
          renderItem={({ item: { media, parent }, index }) => (
            <View
              className={`rounded-input border-2 p-0.5 ${index === activeIndex ? 'border-on-primary' : 'border-media-background opacity-60'}`}
            >
              <MediaTile
                media={media}
                parent={parent}
                width={THUMBNAIL_SIZE}
                label={t('viewer.show', { name: media.name })}
                onPress={() => onSelect(index)}
              />
            </View>
          )}
        />
      )}
    </View>
  );
}
