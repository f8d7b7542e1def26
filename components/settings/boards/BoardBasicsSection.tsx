import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BOARD_APPEARANCES } from '@/components/board/stageAppearance';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useRequest } from '@/components/session/useRequest';
import { SectionNote } from '@/components/settings/rows/SectionNote';
import { TextSettingRow } from '@/components/settings/rows/TextSettingRow';
import { labelField } from '@/domain/admin/settingFields';
import { moveBoard, renameBoard } from '@/domain/requests/admin';
import type { BoardSummary } from '@/services/admin/admin.queries';
import { findSalesBoard } from '@/services/board/boardRows';
import { ReorderButtons } from './ReorderButtons';

export interface BoardSectionProps {
  board: BoardSummary;
  /** Every board in order, `board` included. */
  boards: BoardSummary[];
}

export function BoardBasicsSection({ board, boards }: BoardSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const renaming = useRequest(renameBoard);
  const move = useRequest(moveBoard);
  const index = boards.indexOf(board);
  return (
    <>
      <RowGroup>
        <TextSettingRow
          {...BOARD_APPEARANCES[board.kind]}
          title={t('boards.name')}
          text={board.name}
          schema={labelField}
          field={{ label: t('nameLabel') }}
          onSave={(name) => renaming.send({ board_id: board.id, name })}
        />
        <ListRow
          icon="swap-vertical"
          title={t('boards.order')}
          subtitle={t('boards.position', { position: index + 1, boardCount: boards.length })}
          trailingControl={
            <ReorderButtons
              name={board.name}
              index={index}
              itemCount={boards.length}
              isPending={move.isPending}
              onMove={(offset) => move.send({ board_id: board.id, offset })}
            />
          }
        />
      </RowGroup>
      {findSalesBoard(boards)?.id === board.id && (
        <SectionNote>{t('boards.receivesLeads')}</SectionNote>
      )}
    </>
  );
}
