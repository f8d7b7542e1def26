import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { LargeTitle } from '@/components/common/layout/LargeTitle';
import { useFormatters } from '@/components/session/useFormatters';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { BoardContent } from '@/services/board/board.queries';
import { BoardPickerSheet } from './BoardPickerSheet';

export interface BoardTitleProps extends Omit<BoardContent, 'columns'> {
  onBoardChange: (boardId: string) => void;
}

/** The board's name, which opens the board picker, above its open totals. */
export function BoardTitle({
  board,
  boards,
  openTotals,
  onBoardChange,
}: BoardTitleProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatMoney } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <LargeTitle title={board.name} onPress={() => setIsPickerVisible(true)} />
      <AppText
        variant="footnote"
        weight="medium"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="-mt-1.5 pl-1"
      >
        {t('board.openTotals', {
          count: openTotals.cardCount,
          value: formatMoney(openTotals.valueCents),
        })}
      </AppText>
      <BoardPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        boards={boards}
        value={board.id}
        onChange={onBoardChange}
      />
    </>
  );
}
