import { useCallback, useState, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { DraggedCard } from '@/components/board/drag/DraggedCard';
import { BOARD_PADDING, COLUMN_GAP, COLUMN_PADDING } from '@/components/board/drag/columnLayout';
import { useBoardDrag } from '@/components/board/drag/useBoardDrag';
import type { ColumnScroll } from '@/components/board/drag/useColumnScroll';
import { MoveCardSheet } from '@/components/board/moves/MoveCardSheet';
import { useMoveCard } from '@/components/board/moves/useMoveCard';
import { useOptimisticColumns } from '@/components/board/moves/useOptimisticColumns';
import { useTabBarHeight } from '@/components/common/layout/useTabBarHeight';
import type { BoardContent, StageColumn } from '@/services/board/board.queries';
import type { CardRow } from '@/services/board/cardRows';
import { BoardColumn } from './BoardColumn';

interface BoardColumnsProps {
  content: BoardContent;
  scroll: ColumnScroll;
  isFiltered: boolean;
  onLoadMore: (column: StageColumn) => void;
}

export function BoardColumns({
  content,
  scroll,
  isFiltered,
  onLoadMore,
}: BoardColumnsProps): ReactElement {
  const { stages } = content.board;
  const { layout, activeIndex, scrollViewRef, onScroll, scrollToColumn } = scroll;
  const tabBarHeight = useTabBarHeight();
  const [optimisticColumns, showMove] = useOptimisticColumns(content.columns);
  const moveCard = useMoveCard(showMove);
  const [cardToMove, setCardToMove] = useState<CardRow | null>(null);
  const closeMoveSheet = useCallback(() => setCardToMove(null), []);

  const dropCard = useCallback(
    (cardId: string, fromIndex: number, toIndex: number) => {
      const [fromStage, toStage] = [stages[fromIndex], stages[toIndex]];
      if (fromStage && toStage) void moveCard(cardId, fromStage.id, toStage);
    },
    [moveCard, stages],
  );
  const { containerRef, cardPosition, draggedCardId, targetIndex, handlers } = useBoardDrag(
    scroll,
    dropCard,
  );

  // Updates wait for the end of a drag, because recycling the dragged row would end its gesture.
  const [columnsBeforeDrag, setColumnsBeforeDrag] = useState(content.columns);
  const isDragging = draggedCardId !== null;
  if (!isDragging && columnsBeforeDrag !== content.columns) setColumnsBeforeDrag(content.columns);
  const columns = isDragging ? columnsBeforeDrag : optimisticColumns;
  const draggedCard = columns.flatMap(({ cards }) => cards).find(({ id }) => id === draggedCardId);

  return (
    <Animated.View ref={containerRef} collapsable={false} style={{ flex: 1 }}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={!isDragging}
        snapToInterval={layout.stride}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        onContentSizeChange={() => scrollToColumn(activeIndex, false)}
        contentContainerStyle={{
          gap: COLUMN_GAP,
          paddingTop: BOARD_PADDING,
          paddingLeft: BOARD_PADDING,
          // Lets the last column snap to the left edge.
          paddingRight: layout.viewportWidth - layout.columnWidth - BOARD_PADDING,
          paddingBottom: tabBarHeight + COLUMN_PADDING,
        }}
      >
        {columns.map((column, index) => (
          <BoardColumn
            key={column.id}
            column={column}
            width={layout.columnWidth}
            isNearViewport={Math.abs(index - activeIndex) * layout.stride < layout.viewportWidth}
            isFiltered={isFiltered}
            isDropTarget={index === targetIndex}
            draggedCardId={draggedCard?.stage_id === column.id ? draggedCardId : null}
            dragHandlers={handlers}
            onMovePress={setCardToMove}
            onLoadMore={onLoadMore}
          />
        ))}
      </Animated.ScrollView>
      {draggedCard && (
        <DraggedCard
          card={draggedCard}
          width={layout.columnWidth - 2 * COLUMN_PADDING}
          position={cardPosition}
        />
      )}
      <MoveCardSheet
        card={cardToMove}
        stages={stages}
        onClose={closeMoveSheet}
        onMoveStart={showMove}
      />
    </Animated.View>
  );
}
