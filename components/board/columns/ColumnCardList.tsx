import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraggableCard } from '@/components/board/drag/DraggableCard';
import { COLUMN_PADDING } from '@/components/board/drag/columnLayout';
import type { DragHandlers } from '@/components/board/drag/useBoardDrag';
import { useRefreshControl } from '@/components/common/layout/useRefreshControl';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useRefresh } from '@/components/session/useSyncStatus';
import { FLOATING_ACTION_BUTTON_SIZE } from '@/constants/layout';
import type { StageColumn } from '@/services/board/board.queries';
import type { CardRow } from '@/services/board/cardRows';

// Two columns mount at once and each card has a gesture, so only about a screenful is drawn.
const INITIAL_DRAW_BATCH = { initialDrawBatchSize: 6 };
const DRAW_DISTANCE = 120;

const CONTENT_STYLE = {
  paddingHorizontal: COLUMN_PADDING,
  paddingBottom: FLOATING_ACTION_BUTTON_SIZE + 2 * COLUMN_PADDING,
};

export interface ColumnCardListProps {
  column: StageColumn;
  isFiltered: boolean;
  isDropTarget: boolean;
  draggedCardId: string | null;
  dragHandlers: DragHandlers;
  onMovePress: (card: CardRow) => void;
  onLoadMore: (column: StageColumn) => void;
}

export function ColumnCardList({
  column,
  isFiltered,
  isDropTarget,
  draggedCardId,
  dragHandlers,
  onMovePress,
  onLoadMore,
}: ColumnCardListProps): ReactElement {
  const { t } = useTranslation('board');
  const listRef = useRef<FlashListRef<CardRow>>(null);
  const refreshControl = useRefreshControl(useRefresh());
  const emptyKey = isFiltered ? 'board.noMatchInStage' : 'board.emptyStage';

  // A dropped card becomes the first of its column.
  useEffect(() => {
    if (isDropTarget) listRef.current?.scrollToTop({ animated: false });
  }, [isDropTarget]);

  const renderCard = useCallback(
    ({ item: card }: ListRenderItemInfo<CardRow>) => (
      <DraggableCard
        card={card}
        isDragged={card.id === draggedCardId}
        dragHandlers={dragHandlers}
        onMovePress={onMovePress}
      />
    ),
    [dragHandlers, draggedCardId, onMovePress],
  );

  return (
    <FlashList
      ref={listRef}
      data={column.cards}
      keyExtractor={(card) => card.id}
      renderItem={renderCard}
      ListHeaderComponent={
        isDropTarget ? (
          <View className="mb-2 h-[104px] rounded-card border border-dashed border-accent" />
        ) : null
      }
      ListEmptyComponent={
        isDropTarget ? null : (
          <EmptyState
            isCompact
            illustration={isFiltered ? 'search' : 'board'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        )
      }
      onEndReached={() => column.cards.length < column.cardCount && onLoadMore(column)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW_BATCH}
      showsVerticalScrollIndicator={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
