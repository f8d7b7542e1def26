import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/common/forms/SearchField';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { SyncBadge } from '@/components/session/SyncBadge';
import type { CardFilter } from '@/services/board/cardRows';
import { BoardFilterButtons } from './BoardFilterButtons';
import { BoardTitle, type BoardTitleProps } from './BoardTitle';
import { StageTabs } from './StageTabs';

interface BoardHeaderProps extends BoardTitleProps {
  /** The search field is open while `text` is defined. */
  filter: CardFilter;
  onFilterChange: (filter: CardFilter) => void;
  /** One for each stage; set while a filter is active. */
  matchCounts?: number[];
  stageIndex: number;
  onStageChange: (index: number) => void;
}

export const BoardHeader = memo(function BoardHeader({
  filter,
  onFilterChange,
  matchCounts,
  stageIndex,
  onStageChange,
  ...titleProps
}: BoardHeaderProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <GradientHeader
      variant="large"
      titleContent={<BoardTitle {...titleProps} />}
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
        stages={titleProps.board.stages}
        matchCounts={matchCounts}
        activeIndex={stageIndex}
        onChange={onStageChange}
      />
    </GradientHeader>
  );
});
