import { useState, type ReactElement } from 'react';
import { FlatList, View, type NativeScrollEvent } from 'react-native';
import type { MediaItem } from '@/components/media/routes';
import { ViewerPage } from './ViewerPage';

interface ViewerPagerProps {
  items: MediaItem[];
  /** The pager starts here, and afterwards moves only by swiping. */
  activeIndex: number;
  width: number;
  height: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

export function ViewerPager({
  items,
  activeIndex,
  width,
  height,
  onIndexChange,
  onClose,
}: ViewerPagerProps): ReactElement {
  const [initialIndex] = useState(activeIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function updateIndex({ contentOffset }: NativeScrollEvent): void {
    const index = Math.round(contentOffset.x / width);
    if (items[index]) onIndexChange(index);
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      scrollEnabled={zoomedIndex !== activeIndex}
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={({ media }) => media.url}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_items, index) => ({ index, length: width, offset: index * width })}
      onScroll={({ nativeEvent }) => updateIndex(nativeEvent)}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== activeIndex} style={{ width, height }}>
          <ViewerPage
            item={item}
            width={width}
            height={height}
            isActive={index === activeIndex}
            isZoomed={index === zoomedIndex}
            onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
            onClose={onClose}
          />
        </View>
      )}
    />
  );
}
