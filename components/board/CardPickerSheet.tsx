import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/common/forms/SearchField';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { CARD_PAGE_SIZE, cardSearchQuery } from '@/services/board/board.queries';
import type { CardRow } from '@/services/board/cardRows';
import { joinCardDetails } from './cardText';
import { getStageAppearance } from './stageAppearance';

interface CardPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after `onClose`. */
  onSelect: (card: CardRow) => void;
  title?: string;
}

export function CardPickerSheet({
  isVisible,
  onClose,
  onSelect,
  title,
}: CardPickerSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatCustomerName } = useFormatters();
  const [text, setText] = useState('');
  const {
    data: cards,
    isError,
    refetch,
  } = useLocalQuery(cardSearchQuery, isVisible ? { text, limit: CARD_PAGE_SIZE } : skipToken);
  const emptyKey = text.trim() ? 'filter.noMatch' : 'picker.empty';

  function selectCard(card: CardRow): void {
    setText('');
    onClose();
    onSelect(card);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={title ?? t('picker.title')}
      header={<SearchField value={text} onChangeText={setText} placeholder={t('filter.search')} />}
    >
      <RowGroup variant="plain" className="-mt-2">
        {cards?.map((card) => (
          <ListRow
            key={card.id}
            title={card.title}
            subtitle={joinCardDetails(
              card.customer && formatCustomerName(card.customer),
              card.stage.name,
            )}
            {...getStageAppearance(card.stage)}
            onPress={() => selectCard(card)}
          />
        ))}
      </RowGroup>
      {isError && <ErrorState isCompact onRetry={refetch} />}
      {!isError && !cards && <ListSkeleton rowCount={4} hasMargin={false} />}
      {cards?.length === 0 && (
        <EmptyState
          isCompact
          illustration={text.trim() ? 'search' : 'board'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      )}
    </BottomSheet>
  );
}
