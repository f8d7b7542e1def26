import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/common/indicators/Spinner';
import { useListBottomInset } from '@/components/common/layout/useListBottomInset';
import {
  useRefreshControl,
  type RefreshHandler,
} from '@/components/common/layout/useRefreshControl';
import { SCREEN_PADDING } from '@/constants/layout';
import { SectionHeader } from './SectionHeader';
import { flattenSections, type ListEntry, type ListSection } from './flattenSections';
import { INITIAL_DRAW_BATCH } from './initialDrawBatch';
import { RowPositionContext, type RowPosition } from './rowPosition';

// By default FlashList keeps the first visible row in place, which hides a row inserted above it.
const UNANCHORED = { disabled: true };

interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item, position: RowPosition) => ReactElement;
  /** Separates the recycling pools of rows that have different structures. */
  getItemType?: (item: Item) => string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  testID?: string;
}

/** A virtualized list in which the rows of each section form one card. */
export function SectionedList<Item>({
  sections,
  getItemKey,
  renderItem,
  getItemType,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
  isLoadingMore = false,
  testID,
}: SectionedListProps<Item>): ReactElement {
  const paddingBottom = useListBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(() => flattenSections(sections, getItemKey), [getItemKey, sections]);

  const renderEntry = useCallback(
    ({ item: entry }: ListRenderItemInfo<ListEntry<Item>>): ReactElement => {
      if (entry.type === 'row') {
        return (
          <RowPositionContext value={entry.position}>
            {renderItem(entry.item, entry.position)}
          </RowPositionContext>
        );
      }
      if (!entry.header.title) return <View className="h-3" />;
      return (
        <View className="py-2.5">
          <SectionHeader {...entry.header} title={entry.header.title} />
        </View>
      );
    },
    [renderItem],
  );

  return (
    <FlashList
      testID={testID}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) =>
        entry.type === 'row' && getItemType ? getItemType(entry.item) : entry.type
      }
      ListHeaderComponent={header && <View className="gap-2.5 pt-3">{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View className="gap-2.5 pt-2.5">
          {isLoadingMore && entries.length > 0 && <Spinner />}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={UNANCHORED}
      overrideProps={INITIAL_DRAW_BATCH}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
    />
  );
}
