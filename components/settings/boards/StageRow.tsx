import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStageAppearance } from '@/components/board/stageAppearance';
import { ListRow } from '@/components/common/lists/ListRow';
import { ActionSheet } from '@/components/common/overlays/ActionSheet';
import { useRequest } from '@/components/session/useRequest';
import { TextSettingSheet } from '@/components/settings/rows/TextSettingSheet';
import { isLastOpenStage } from '@/domain/admin/deletionRules';
import { labelField } from '@/domain/admin/settingFields';
import { deleteStage, moveStage, renameStage } from '@/domain/requests/admin';
import type { StageSummary } from '@/services/admin/admin.queries';
import { DeletionSheet } from './DeletionSheet';
import { ReorderButtons } from './ReorderButtons';

interface StageRowProps {
  stage: StageSummary;
  boardStages: StageSummary[];
}

export function StageRow({ stage, boardStages }: StageRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const renaming = useRequest(renameStage);
  const move = useRequest(moveStage);
  const deletion = useRequest(deleteStage);
  const [openSheet, setOpenSheet] = useState<'actions' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isRequired = isLastOpenStage(stage, boardStages);
  const cardCountText = t('boards.cardCount', { count: stage.cardCount });
  return (
    <>
      <ListRow
        {...getStageAppearance(stage)}
        testID="stage"
        title={stage.name}
        subtitle={cardCountText}
        onPress={() => setOpenSheet('actions')}
        trailingControl={
          <ReorderButtons
            name={stage.name}
            index={boardStages.indexOf(stage)}
            itemCount={boardStages.length}
            isPending={move.isPending}
            onMove={(offset) => move.send({ stage_id: stage.id, offset })}
          />
        }
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
        title={stage.name}
        subtitle={cardCountText}
        actions={[
          {
            label: t('stages.rename'),
            icon: 'create',
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('stages.delete'),
            subtitle: isRequired ? t('errors.last_open_stage') : undefined,
            icon: 'trash',
            isDestructive: true,
            isDisabled: isRequired,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <TextSettingSheet
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('stages.rename')}
        text={stage.name}
        schema={labelField}
        field={{ label: t('nameLabel') }}
        onSave={(name) => renaming.send({ stage_id: stage.id, name })}
      />
      <DeletionSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        name={stage.name}
        cardCount={stage.cardCount}
        destinations={boardStages.filter(({ id }) => id !== stage.id)}
        isPending={deletion.isPending}
        onDelete={(destinationId) =>
          deletion.send({ stage_id: stage.id, destination_stage_id: destinationId })
        }
      />
    </>
  );
}
