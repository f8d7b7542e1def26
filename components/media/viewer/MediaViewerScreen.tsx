import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { FocusedStatusBar } from '@/components/common/layout/FocusedStatusBar';
import type { ScreenProps } from '@/components/navigation/routes';
import { ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';
import { ViewerPager } from './ViewerPager';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { items, initialIndex } = route.params;
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [selectionCount, setSelectionCount] = useState(0);
  const [pageSize, setPageSize] = useState<LayoutRectangle | null>(null);
  const activeItem = items[activeIndex];

  function closeViewer(): void {
    navigation.goBack();
  }

  function selectThumbnail(index: number): void {
    setActiveIndex(index);
    setSelectionCount(selectionCount + 1);
  }

  return (
    <View className="flex-1 bg-media-background">
      <FocusedStatusBar isOnGradient />
      {activeItem && <ViewerHeader item={activeItem} onClose={closeViewer} />}
      <View className="flex-1" onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
        {pageSize && (
          <ViewerPager
            // A new key starts the pager again at `activeIndex`, without zoom.
            key={`${selectionCount}:${pageSize.width}`}
            items={items}
            activeIndex={activeIndex}
            width={pageSize.width}
            height={pageSize.height}
            onIndexChange={setActiveIndex}
            onClose={closeViewer}
          />
        )}
      </View>
      <ViewerFooter items={items} activeIndex={activeIndex} onSelect={selectThumbnail} />
    </View>
  );
}
