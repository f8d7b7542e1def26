import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStageAppearance } from '@/components/board/stageAppearance';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CheckRow } from '@/components/common/lists/CheckRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { showToast } from '@/components/common/overlays/toast';
import type { Stage } from '@/domain/documents';
import { joinDetails } from '@/i18n/joinDetails';

interface DeletionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The name of the stage or board. */
  name: string;
  cardCount: number;
  destinations: (Stage & { boardName?: string })[];
  isPending: boolean;
  /** Resolves with null if the request failed. */
  onDelete: (destinationStageId: string | null) => Promise<object | null>;
}

/** Confirms the deletion of a stage or board, and requires a destination if it holds cards. */
export function DeletionSheet({
  name,
  cardCount,
  destinations,
  isPending,
  onDelete,
  ...sheetProps
}: DeletionSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const [destinationId, setDestinationId] = useState<string | null>(null);
  const hasCards = cardCount > 0;

  async function submitDeletion(): Promise<void> {
    if (!(await onDelete(destinationId))) return;
    sheetProps.onClose();
    showToast({ message: t('deletion.done', { name }) });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('deletion.title', { name })}
      footer={
        <Button
          label={t('deletion.confirm', { count: cardCount })}
          tone="danger"
          isLoading={isPending}
          isDisabled={hasCards && destinationId === null}
          onPress={submitDeletion}
        />
      }
    >
      <AppText color="textSecondary">{t('deletion.message', { count: cardCount })}</AppText>
      {hasCards && (
        <RowGroup variant="plain">
          {destinations.map((stage) => (
            <CheckRow
              key={stage.id}
              {...getStageAppearance(stage)}
              role="radio"
              title={joinDetails(stage.boardName, stage.name)}
              isChecked={stage.id === destinationId}
              onChange={() => setDestinationId(stage.id)}
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
