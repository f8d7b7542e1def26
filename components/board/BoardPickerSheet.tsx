import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { joinDetails } from '@/i18n/joinDetails';
import type { BoardRow } from '@/services/board/boardRows';
import { BOARD_APPEARANCES } from './stageAppearance';

interface BoardPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  boards: BoardRow[];
  value: string;
  onChange: (boardId: string) => void;
}

export function BoardPickerSheet({ boards, ...sheetProps }: BoardPickerSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const options = boards.map((board) => ({
    value: board.id,
    label: board.name,
    subtitle: joinDetails(...board.stages.map((stage) => stage.name)),
    ...BOARD_APPEARANCES[board.kind],
  }));
  return <OptionSheet {...sheetProps} title={t('board.choose')} options={options} />;
}
