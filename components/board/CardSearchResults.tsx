import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '@/components/common/Button';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { MoreResultsNote } from '@/components/search/MoreResultsNote';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { joinDetails } from '@/i18n/joinDetails';
import { CARD_PAGE_SIZE, cardSearchQuery } from '@/services/board/board.queries';
import type { CardRow } from '@/services/board/cardRows';
import { getStageAppearance } from './stageAppearance';

interface CardSearchResultsProps {
  text: string;
  onSelect: (card: CardRow) => void;
  /** Offered when there are no results. */
  emptyAction?: ButtonAction;
}

/** The first `CARD_PAGE_SIZE` cards that match `text`. The parent scrolls. */
export function CardSearchResults({
  text,
  onSelect,
  emptyAction,
}: CardSearchResultsProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatCustomerName } = useFormatters();
  const isLoaded = useIsLoaded();
  const {
    data: cards,
    isError,
    refetch,
  } = useLocalQuery(cardSearchQuery, { text, limit: CARD_PAGE_SIZE });

  if (isError) return <ErrorState isCompact onRetry={refetch} />;
  if (!cards || !isLoaded) return <ListSkeleton rowCount={4} hasMargin={false} />;
  if (cards.length === 0) {
    const emptyKey = text.trim() ? 'filter.noMatch' : 'picker.empty';
    return (
      <EmptyState
        isCompact
        illustration={text.trim() ? 'search' : 'board'}
        title={t(`${emptyKey}.title`)}
        message={t(`${emptyKey}.message`)}
        action={emptyAction}
      />
    );
  }
  return (
    <>
      <RowGroup variant="plain" className="-mt-2">
        {cards.map((card) => (
          <ListRow
            key={card.id}
            {...getStageAppearance(card.stage)}
            title={card.title}
            subtitle={joinDetails(
              card.customer && formatCustomerName(card.customer),
              card.stage.name,
            )}
            onPress={() => onSelect(card)}
          />
        ))}
      </RowGroup>
      {cards.length === CARD_PAGE_SIZE && <MoreResultsNote shownCount={cards.length} />}
    </>
  );
}
