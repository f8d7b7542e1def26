import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useServices } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { SectionNote } from '@/components/settings/rows/SectionNote';
import { TextSettingSheet } from '@/components/settings/rows/TextSettingSheet';
import { labelField } from '@/domain/admin/settingFields';
import type { Stage } from '@/domain/documents';
import { createStage } from '@/domain/requests/admin';
import type { BoardSummary } from '@/services/admin/admin.queries';
import { StageRow } from './StageRow';

export function StagesSection({ board }: { board: BoardSummary }): ReactElement {
  const { t } = useTranslation('settings');
  const { devices } = useServices();
  const { send } = useRequest(createStage);
  const [newStageId, setNewStageId] = useState<string | null>(null);
  const [kind, setKind] = useState<Stage['kind']>('open');

  function openNewStageSheet(): void {
    setKind('open');
    setNewStageId(devices.createId());
  }

  return (
    <>
      <SectionHeader
        title={t('stages.title')}
        action={{ label: t('stages.create'), icon: 'add', onPress: openNewStageSheet }}
      />
      <RowGroup>
        {board.stages.map((stage) => (
          <StageRow key={stage.id} stage={stage} boardStages={board.stages} />
        ))}
      </RowGroup>
      <SectionNote>{t('stages.hint')}</SectionNote>
      <TextSettingSheet
        isVisible={newStageId !== null}
        onClose={() => setNewStageId(null)}
        title={t('stages.create')}
        text=""
        schema={labelField}
        field={{ label: t('nameLabel'), placeholder: t('stages.namePlaceholder') }}
        onSave={async (name) =>
          newStageId && send({ stage_id: newStageId, board_id: board.id, name, kind })
        }
      >
        <ChipGroup
          label={t('stages.kind')}
          options={(['open', 'won', 'lost'] as const).map((value) => ({
            value,
            label: t(`stages.kinds.${value}`),
          }))}
          isStretched
          value={kind}
          onChange={setKind}
        />
      </TextSettingSheet>
    </>
  );
}
