import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SearchField } from '@/components/common/forms/SearchField';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { SyncBadge } from '@/components/session/SyncBadge';
import type { BoardContent, StageColumn } from '@/services/board/board.queries';
import type { CardFilter } from '@/services/board/cardRows';
import { BoardFilterButtons } from './BoardFilterButtons';
import { BoardTitle } from './BoardTitle';
import { StageTabs } from './StageTabs';
import { BoardColumns } from './columns/BoardColumns';
import { getColumnLayout } from './drag/columnLayout';
import { useColumnScroll } from './drag/useColumnScroll';

interface BoardViewProps {
  content: BoardContent;
  initialStageId?: string;
  /** The search field is open while `text` is defined. */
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
  const { t } = useTranslation('board');
  const { width } = useWindowDimensions();
  const { columns } = content;
  const layout = useMemo(() => getColumnLayout(width, columns.length), [columns.length, width]);
  const initialIndex = columns.findIndex(({ id }) => id === initialStageId);
  const scroll = useColumnScroll(layout, Math.max(initialIndex, 0));
  const isFiltered = Boolean(filter.text?.trim() || filter.ownerId);

  return (
    <Screen>
      <GradientHeader
        variant="large"
        titleContent={<BoardTitle content={content} onBoardChange={onBoardChange} />}
        actions={<BoardFilterButtons filter={filter} onChange={onFilterChange} />}
      >
        <SyncBadge isOnHeader />
        {filter.text !== undefined && (
          <SearchField
            isOnHeader
            autoFocus
            placeholder={t('filter.search')}
            value={filter.text}
            onChangeText={(text) => onFilterChange({ ...filter, text })}
          />
        )}
        <StageTabs
          stages={content.board.stages}
          matchCounts={isFiltered ? columns.map(({ cardCount }) => cardCount) : undefined}
          activeIndex={scroll.activeIndex}
          onChange={scroll.scrollToColumn}
        />
      </GradientHeader>
      <BoardColumns
        content={content}
        scroll={scroll}
        isFiltered={isFiltered}
        onLoadMore={onLoadMore}
      />
    </Screen>
  );
}
