import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStageAppearance } from '@/components/board/stageAppearance';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import type { Card, Stage } from '@/domain/documents';
import { useMoveCard, type MoveStartListener } from './useMoveCard';

interface MoveCardSheetProps {
  /** Null hides the sheet. */
  card: Card | null;
  stages: Stage[];
  onClose: () => void;
  onMoveStart?: MoveStartListener;
}

export const MoveCardSheet = memo(function MoveCardSheet({
  card,
  stages,
  onClose,
  onMoveStart,
}: MoveCardSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const moveCard = useMoveCard(onMoveStart);
  return (
    <OptionSheet
      isVisible={card !== null}
      onClose={onClose}
      title={t('move.title')}
      subtitle={card?.title}
      options={stages.map((stage) => ({
        value: stage.id,
        label: stage.name,
        ...getStageAppearance(stage),
      }))}
      value={card?.stage_id}
      onChange={(stageId) => {
        const stage = stages.find(({ id }) => id === stageId);
        if (card && stage && stageId !== card.stage_id)
          void moveCard(card.id, card.stage_id, stage);
      }}
    />
  );
});
