import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useCommand } from '@/components/session/useCommand';
import type { Outcome } from '@/domain/collections/visits';
import { recordOutcome } from '@/domain/commands/visits/recordOutcome';
import { removeOutcome } from '@/domain/commands/visits/removeOutcome';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';

interface OutcomeEntry {
  outcome: Outcome;
  note: string;
  followUpDay: string;
}

interface SaveOptions {
  /** The follow-up day that Undo restores. */
  savedFollowUpDay: string;
  /** Called as soon as the outcome is on disk, before the card moves. */
  onQueued(): void;
  /** Queues the card's move, and resolves with a function that undoes it. */
  moveCard(): Promise<(() => Promise<void>) | null>;
}

type SaveOutcome = (
  visit: VisitWithCustomer,
  entry: OutcomeEntry,
  options: SaveOptions,
) => Promise<void>;

/** Returns a function that queues an outcome and its card move, and offers to undo both. */
export function useSaveOutcome(): SaveOutcome {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatVisitCustomer } = useVisitFormatters();
  const record = useCommand(recordOutcome);
  const remove = useCommand(removeOutcome);

  function queueEntry(
    visit: VisitWithCustomer,
    { outcome, note, followUpDay }: OutcomeEntry,
  ): Promise<string | null> {
    const text = t('outcome.followUpTodo', { name: formatVisitCustomer(visit) });
    const followUp = outcome === 'follow_up' ? { text, due: followUpDay } : null;
    return record({ visit_id: visit.id, expected: visit, outcome, note, follow_up: followUp });
  }

  return async (visit, entry, { savedFollowUpDay, onQueued, moveCard }) => {
    if (!(await queueEntry(visit, entry))) return;
    onQueued();
    const undoCardMove = await moveCard();

    async function undoOutcome(): Promise<void> {
      await undoCardMove?.();
      if (visit.outcome) {
        await queueEntry(
          { ...visit, outcome: entry.outcome },
          { outcome: visit.outcome, note: visit.outcome_note ?? '', followUpDay: savedFollowUpDay },
        );
      } else {
        await remove({ visit_id: visit.id, expected_outcome: entry.outcome });
      }
    }

    showToast({
      tone: 'success',
      message: t('outcome.saved', { outcome: t(`outcomes.${entry.outcome}.label`) }),
      action: { label: t('common:actions.undo'), onPress: undoOutcome },
    });
  };
}
