import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BOARD_APPEARANCES } from '@/components/board/stageAppearance';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useServices } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { TextSettingSheet } from '@/components/settings/rows/TextSettingSheet';
import { labelField } from '@/domain/admin/settingFields';
import type { Board } from '@/domain/documents';
import { createBoard } from '@/domain/requests/admin';
import { joinDetails } from '@/i18n/joinDetails';
import { countCards, type AdminSettings } from '@/services/admin/admin.queries';

export function BoardsSection({ boards }: Pick<AdminSettings, 'boards'>): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { devices } = useServices();
  const { send } = useRequest(createBoard);
  // The id is chosen when the sheet opens, so saving again after a timeout creates one board.
  const [newBoardId, setNewBoardId] = useState<string | null>(null);
  const [kind, setKind] = useState<Board['kind']>('sales');
  return (
    <>
      <SectionHeader
        title={t('boards.title')}
        action={{
          label: t('boards.create'),
          icon: 'add',
          onPress: () => setNewBoardId(devices.createId()),
        }}
      />
      <RowGroup>
        {boards.map((board) => (
          <ListRow
            key={board.id}
            {...BOARD_APPEARANCES[board.kind]}
            title={board.name}
            subtitle={joinDetails(
              t('boards.stageCount', { count: board.stages.length }),
              t('boards.openCardCount', {
                count: countCards(board.stages.filter((stage) => stage.kind === 'open')),
              }),
            )}
            hasChevron
            onPress={() => navigation.navigate('BoardSettings', { boardId: board.id })}
          />
        ))}
      </RowGroup>
      <TextSettingSheet
        isVisible={newBoardId !== null}
        onClose={() => setNewBoardId(null)}
        title={t('boards.create')}
        text=""
        schema={labelField}
        field={{ label: t('nameLabel'), placeholder: t('boards.namePlaceholder') }}
        onSave={async (name) => newBoardId && send({ board_id: newBoardId, name, kind })}
      >
        <ChipGroup
          label={t('boards.kind')}
          hint={t(`boards.kinds.${kind}.hint`)}
          options={(['sales', 'onboarding'] as const).map((value) => ({
            value,
            label: t(`boards.kinds.${value}.name`),
          }))}
          isStretched
          value={kind}
          onChange={setKind}
        />
      </TextSettingSheet>
    </>
  );
}
