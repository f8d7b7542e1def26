import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { moveCard } from '@/domain/commands/board/moveCard';
import { undoCardMove } from '@/domain/commands/board/undoCardMove';
import type { Stage } from '@/domain/documents';
import { readCardDetails } from '@/services/board/card.queries';
import { useStartOnboarding } from './useStartOnboarding';

/** `write` settles when the move has been stored or refused. */
export type MoveStartListener = (
  cardId: string,
  toStageId: string,
  write: Promise<unknown>,
) => void;

/** Returns a function that moves a card, then offers onboarding after a win, or else undo. */
export function useMoveCard(
  onMoveStart?: MoveStartListener,
): (cardId: string, fromStageId: string, toStage: Stage) => Promise<void> {
  const { t } = useTranslation(['board', 'common']);
  const { store } = useSession();
  const confirm = useConfirm();
  const queueMove = useCommand(moveCard);
  const queueUndo = useCommand(undoCardMove);
  const startOnboarding = useStartOnboarding();

  return useCallback(
    async (cardId, fromStageId, toStage) => {
      const write = queueMove({
        card_id: cardId,
        stage_id: toStage.id,
        from_stage_id: fromStageId,
      });
      onMoveStart?.(cardId, toStage.id, write);
      const moveId = await write;
      if (!moveId) return;
      const wonCard =
        toStage.kind === 'won'
          ? await store.read((reader) => readCardDetails(reader, cardId)).catch(showErrorToast)
          : null;

      const shouldStartOnboarding =
        wonCard?.canStartOnboarding &&
        (await confirm({
          icon: 'trophy',
          title: t('onboarding.offer.title'),
          message: t('onboarding.offer.message', { title: wonCard.title }),
          confirmLabel: t('onboarding.start'),
          cancelLabel: t('onboarding.offer.decline'),
        }));
      if (shouldStartOnboarding) {
        await startOnboarding(cardId);
        return;
      }
      showToast({
        tone: 'success',
        message: t('move.done', { stage: toStage.name }),
        action: {
          label: t('common:actions.undo'),
          onPress: () => void queueUndo({ move_id: moveId }),
        },
      });
    },
    [confirm, onMoveStart, queueMove, queueUndo, startOnboarding, store, t],
  );
}
