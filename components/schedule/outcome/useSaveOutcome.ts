import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { getOnboardingCardId } from '@/domain/board/onboarding';
import type { Outcome } from '@/domain/collections/visits';
import { deleteCard } from '@/domain/commands/board/deleteCard';
import { undoCardMove } from '@/domain/commands/board/undoCardMove';
import { recordOutcome } from '@/domain/commands/visits/recordOutcome';
import { removeOutcome } from '@/domain/commands/visits/removeOutcome';
import { getOutcomeMoveId, type OutcomeCardMove } from '@/domain/visits/outcomeCardMove';
import type { OutcomeDetails } from '@/domain/visits/visitState';
import { outcomeDetailsQuery, type VisitWithCustomer } from '@/services/schedule/visits.queries';

interface OutcomeEntry {
  outcome: Outcome;
  note: string;
  followUpDay: string;
  cardMove: OutcomeCardMove | null;
}

/** `savedFollowUpDay` is the day that Undo restores. Resolves with whether the outcome was queued. */
type SaveOutcome = (
  visit: VisitWithCustomer,
  entry: OutcomeEntry,
  savedFollowUpDay: string,
) => Promise<boolean>;

/** Returns a function that queues an outcome with its card move, and offers to undo both. */
export function useSaveOutcome(): SaveOutcome {
  const { t } = useTranslation(['schedule', 'common']);
  const session = useSession();
  const { user } = useWorkspace();
  const { formatVisitCustomer } = useVisitFormatters();
  const queueOutcome = useCommand(recordOutcome);
  const queueOutcomeRemoval = useCommand(removeOutcome);
  const queueMoveUndo = useCommand(undoCardMove);
  const queueCardDeletion = useCommand(deleteCard);

  function queueEntry(
    visit: VisitWithCustomer,
    expectedDetails: OutcomeDetails | null,
    { outcome, note, followUpDay, cardMove }: OutcomeEntry,
  ): Promise<string | null> {
    const text = t('outcome.followUpTodo', { name: formatVisitCustomer(visit) });
    return queueOutcome({
      visit_id: visit.id,
      expected: visit,
      expected_details: expectedDetails,
      outcome,
      note,
      follow_up: outcome === 'follow_up' ? { text, due: followUpDay } : null,
      card_move: cardMove,
    });
  }

  async function undoMove(move: OutcomeCardMove, outcomeClientId: string): Promise<void> {
    if (move.starts_onboarding) {
      await queueCardDeletion({ card_id: getOnboardingCardId(move.card_id) });
    }
    await queueMoveUndo({ move_id: getOutcomeMoveId(outcomeClientId) });
  }

  return async (visit, entry, savedFollowUpDay) => {
    const previousDetails = visit.outcome && (await session.runQuery(outcomeDetailsQuery, visit));
    const clientId = await queueEntry(visit, previousDetails, entry);
    if (!clientId) return false;

    const undoOutcome = async (): Promise<void> => {
      const savedDetails = { note: entry.note, recorder_id: user.id };
      if (entry.cardMove) await undoMove(entry.cardMove, clientId);
      if (visit.outcome) {
        await queueEntry({ ...visit, outcome: entry.outcome }, savedDetails, {
          outcome: visit.outcome,
          note: visit.outcome_note ?? '',
          followUpDay: savedFollowUpDay,
          cardMove: null,
        });
      } else {
        await queueOutcomeRemoval({
          visit_id: visit.id,
          expected_outcome: entry.outcome,
          expected_details: savedDetails,
        });
      }
    };
    showToast({
      tone: 'success',
      message: t('outcome.saved', { outcome: t(`outcomes.${entry.outcome}.label`) }),
      action: { label: t('common:actions.undo'), onPress: undoOutcome },
    });
    return true;
  };
}
