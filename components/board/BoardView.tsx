import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Screen } from '@/components/common/layout/Screen';
import type { BoardContent, StageColumn } from '@/services/board/board.queries';
import type { CardFilter } from '@/services/board/cardRows';
import { BoardHeader } from './BoardHeader';
import { BoardColumns } from './columns/BoardColumns';
import { getColumnLayout } from './drag/columnLayout';
import { useColumnScroll } from './drag/useColumnScroll';

interface BoardViewProps {
  content: BoardContent;
  initialStageId?: string;
  filter: CardFilter;
  onFilterChange: (filter: CardFilter) => void;
  onBoardChange: (boardId: string) => void;
  onLoadMore: (column: StageColumn) => void;
}

export function BoardView({
  content,
  initialStageId,
  filter,
  onFilterChange,
  onBoardChange,
  onLoadMore,
}: BoardViewProps): ReactElement {
  const { width } = useWindowDimensions();
  const { board, boards, columns, openTotals } = content;
  const layout = useMemo(() => getColumnLayout(width, columns.length), [columns.length, width]);
  const initialIndex = columns.findIndex(({ id }) => id === initialStageId);
  const scroll = useColumnScroll(layout, Math.max(initialIndex, 0));
  const isFiltered = Boolean(filter.text?.trim() || filter.ownerId);

  return (
    <Screen>
      <BoardHeader
        board={board}
        boards={boards}
        openTotals={openTotals}
        onBoardChange={onBoardChange}
        filter={filter}
        onFilterChange={onFilterChange}
        matchCounts={isFiltered ? columns.map(({ cardCount }) => cardCount) : undefined}
        stageIndex={scroll.activeIndex}
        onStageChange={scroll.scrollToColumn}
      />
      <BoardColumns
        content={content}
        scroll={scroll}
        isFiltered={isFiltered}
        onLoadMore={onLoadMore}
      />
    </Screen>
  );
}
