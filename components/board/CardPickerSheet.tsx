import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/common/forms/SearchField';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import type { CardRow } from '@/services/board/cardRows';
import { CardSearchResults } from './CardSearchResults';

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
  const [text, setText] = useState('');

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
      <CardSearchResults text={text} onSelect={selectCard} />
    </BottomSheet>
  );
}
