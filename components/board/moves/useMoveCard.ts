import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { moveCard } from '@/domain/commands/board/moveCard';
import { undoCardMove } from '@/domain/commands/board/undoCardMove';
import { readCardDetails } from '@/services/board/card.queries';
import { useStartOnboarding } from './useStartOnboarding';

/** Returns a function that moves a card, then offers onboarding after a win, or else undo. */
export function useMoveCard(): (
  cardId: string,
  fromStageId: string,
  toStageId: string,
) => Promise<void> {
  const { t } = useTranslation(['board', 'common']);
  const { store } = useSession();
  const confirm = useConfirm();
  const queueMove = useCommand(moveCard);
  const queueUndo = useCommand(undoCardMove);
  const startOnboarding = useStartOnboarding();

  return useCallback(
    async (cardId, fromStageId, toStageId) => {
      const moveId = await queueMove({
        card_id: cardId,
        stage_id: toStageId,
        from_stage_id: fromStageId,
      });
      if (!moveId) return;
      const card = await store
        .read((reader) => readCardDetails(reader, cardId))
        .catch(showErrorToast);
      if (!card) return;

      const shouldStartOnboarding =
        card.stage.kind === 'won' &&
        card.canStartOnboarding &&
        (await confirm({
          icon: 'trophy',
          title: t('onboarding.offer.title'),
          message: t('onboarding.offer.message', { title: card.title }),
          confirmLabel: t('onboarding.start'),
          cancelLabel: t('onboarding.offer.decline'),
        }));
      if (shouldStartOnboarding) {
        await startOnboarding(cardId);
        return;
      }
      showToast({
        tone: 'success',
        message: t('move.done', { stage: card.stage.name }),
        action: {
          label: t('common:actions.undo'),
          onPress: () => void queueUndo({ move_id: moveId }),
        },
      });
    },
    [confirm, queueMove, queueUndo, startOnboarding, store, t],
  );
}
