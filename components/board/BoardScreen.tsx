import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { TabScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import {
  CARD_PAGE_SIZE,
  boardContentQuery,
  type StageColumn,
} from '@/services/board/board.queries';
import type { CardFilter } from '@/services/board/cardRows';
import { BoardSkeleton } from './BoardSkeleton';
import { BoardView } from './BoardView';
import { NoBoardsState } from './NoBoardsState';

const NO_FILTER: CardFilter = {};

export function BoardScreen({
  navigation,
  route: { params },
}: TabScreenProps<'Board'>): ReactElement {
  const { t } = useTranslation('board');
  const isLoaded = useIsLoaded();
  const [limitByStageId, setLimitByStageId] = useState<Record<string, number>>({});
  // New route parameters clear the filter, so the board matches the count on the link that opened it.
  const [selection, setSelection] = useState({ params, filter: NO_FILTER });
  const filter = selection.params === params ? selection.filter : NO_FILTER;
  const setFilter = useCallback(
    (newFilter: CardFilter) => setSelection({ params, filter: newFilter }),
    [params],
  );
  const {
    data: content,
    isError,
    refetch,
  } = useLocalQuery(boardContentQuery, {
    boardId: params?.boardId ?? null,
    filter,
    limitByStageId,
  });

  const selectBoard = useCallback(
    (boardId: string) => navigation.setParams({ boardId, stageId: undefined }),
    [navigation],
  );
  const loadMoreCards = useCallback(({ id, cards }: StageColumn) => {
    setLimitByStageId((limits) => ({ ...limits, [id]: cards.length + CARD_PAGE_SIZE }));
  }, []);

  if (content && isLoaded && !isError) {
    return (
      <BoardView
        key={`${content.board.id}:${params?.stageId}`}
        content={content}
        initialStageId={params?.stageId}
        filter={filter}
        onFilterChange={setFilter}
        onBoardChange={selectBoard}
        onLoadMore={loadMoreCards}
      />
    );
  }
  const isLoading = !isError && (content === undefined || !isLoaded);
  return (
    <Screen>
      <GradientHeader variant="large" title={t('board.title')} />
      {isLoading ? (
        <BoardSkeleton />
      ) : (
        <ScreenScrollView>
          {isError ? <ErrorState onRetry={refetch} /> : <NoBoardsState />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
