import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Spinner } from '@/components/common/indicators/Spinner';
import { SCREEN_PADDING, SHADOWS } from '@/constants/layout';
import { DaySeparator } from './DaySeparator';

const ANCHORED_TO_NEWEST = {
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};
/** A thread opens at its end, where the list draws twice this distance of older rows. */
const OPENING_DRAW_DISTANCE = 50;
const SCROLLING_DRAW_DISTANCE = 250;
const ABOVE_ITEM = { viewOffset: -96 };
const CONTENT_STYLE = { paddingHorizontal: SCREEN_PADDING, paddingBottom: 6 };

export interface MessageListHandle {
  scrollToNewest: () => void;
}

interface MessageListProps<Item> {
  /** Ordered from oldest to newest. */
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** A separator is shown wherever the labels of consecutive items differ. */
  getDayLabel: (item: Item) => string;
  getItemType?: (item: Item) => string;
  /** Opens at this item instead of the newest. It must be in the first non-empty `items`. */
  initialItemKey?: string;
  shouldOpenAtHeader?: boolean;
  onLoadOlder?: () => void;
  isLoadingOlder?: boolean;
  /** Rendered above the oldest item. */
  header?: ReactNode;
  emptyState?: ReactNode;
  ref?: Ref<MessageListHandle>;
}

export function MessageList<Item>({
  items,
  getItemKey,
  renderItem,
  getDayLabel,
  getItemType,
  initialItemKey,
  shouldOpenAtHeader = false,
  onLoadOlder,
  isLoadingOlder = false,
  header,
  emptyState,
  ref,
}: MessageListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasLayoutRef = useRef(false);
  const hasDraggedRef = useRef(false);
  const [isFarFromNewest, setIsFarFromNewest] = useState(false);

  function scrollToNewest(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  // A separator belongs to the row above it, so loading older items changes no row's height.
  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const nextDayLabel = getDayLabel(items[index + 1] ?? item);
    return (
      <>
        {renderItem(item, index)}
        {nextDayLabel !== getDayLabel(item) && <DaySeparator label={nextDayLabel} />}
      </>
    );
  }

  const [oldestItem] = items;
  if (oldestItem === undefined) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-4 pt-1">
        {header}
        <View className="grow justify-center">{emptyState}</View>
      </ScrollView>
    );
  }

  const initialIndex = initialItemKey
    ? items.findIndex((item) => getItemKey(item) === initialItemKey)
    : -1;
  const scrollIndex = initialIndex >= 0 ? initialIndex : items.length - 1;

  // On its own, FlashList draws only the last row in its first frame. This makes it draw a screenful.
  async function fillFirstFrame(): Promise<void> {
    if (hasLayoutRef.current) return;
    hasLayoutRef.current = true;
    if (shouldOpenAtHeader || initialIndex >= 0) return;
    await listRef.current?.scrollToIndex({ index: scrollIndex, animated: false });
    // The list does not follow new items until that scroll has settled.
    if (!hasDraggedRef.current) scrollToNewest();
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderRow}
        initialScrollIndex={shouldOpenAtHeader ? undefined : scrollIndex}
        initialScrollIndexParams={initialIndex >= 0 ? ABOVE_ITEM : undefined}
        onCommitLayoutEffect={fillFirstFrame}
        maintainVisibleContentPosition={ANCHORED_TO_NEWEST}
        drawDistance={isFarFromNewest ? SCROLLING_DRAW_DISTANCE : OPENING_DRAW_DISTANCE}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={0.5}
        onScrollBeginDrag={() => (hasDraggedRef.current = true)}
        onScroll={({ nativeEvent }) => setIsFarFromNewest(isOverOnePageFromEnd(nativeEvent))}
        ListHeaderComponent={
          <View className="pt-1">
            {header}
            <DaySeparator label={getDayLabel(oldestItem)} />
          </View>
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      {isLoadingOlder && (
        <View
          className="absolute top-2 self-center rounded-pill bg-surface p-2"
          style={SHADOWS.raised}
        >
          <Spinner />
        </View>
      )}
      {isFarFromNewest && (
        <View className="absolute bottom-3 right-3 rounded-pill" style={SHADOWS.raised}>
          <IconButton
            icon="arrow-down"
            label={t('message.scrollToNewest')}
            variant="outlined"
            onPress={scrollToNewest}
          />
        </View>
      )}
    </View>
  );
}

function isOverOnePageFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceFromEnd > layoutMeasurement.height;
}
