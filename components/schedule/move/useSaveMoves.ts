import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { composeCustomerText } from '@/components/schedule/customerText/composeCustomerText';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useSession, useWorkspace } from '@/components/session/contexts';
import type { PlannedMove } from '@/domain/visits/bulkMove';
import type { CustomerText } from '@/domain/visits/customerText';
import { textRecipientQuery } from '@/services/schedule/textRecipient.queries';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { useMoveVisit } from './useMoveVisit';

export type VisitMove = PlannedMove<VisitWithCustomer>;

/**
 * Returns a function that confirms any overlaps, queues the moves and resolves with whether all
 * were queued. Each visit has its own command, so a conflict on one does not undo the others.
 */
export function useSaveMoves(): (moves: VisitMove[], shouldText: boolean) => Promise<boolean> {
  const { t } = useTranslation('schedule');
  const session = useSession();
  const { organisation, myLines } = useWorkspace();
  const { formatVisitCustomer } = useVisitFormatters();
  const confirm = useConfirm();
  const moveVisit = useMoveVisit();

  async function confirmOverlaps(moves: VisitMove[]): Promise<boolean> {
    const count = moves.filter((move) => move.overlaps.length > 0).length;
    if (count === 0) return true;
    return confirm({
      icon: 'warning',
      title: t('move.overlapTitle', { count }),
      message: t('move.overlapMessage'),
      confirmLabel: t('move.confirm'),
    });
  }

  async function createText({ customer, start }: VisitWithCustomer): Promise<CustomerText> {
    const recipient =
      customer && (await session.runQuery(textRecipientQuery, { customer, myLines }));
    return (
      recipient && {
        ...recipient,
        body: composeCustomerText('moved', customer, start, organisation),
      }
    );
  }

  return async (moves, shouldText) => {
    if (!(await confirmOverlaps(moves))) return false;
    const untextedNames: string[] = [];
    for (const { visit, movedVisit } of moves) {
      const text = shouldText ? await createText(movedVisit) : null;
      if (shouldText && !text) untextedNames.push(formatVisitCustomer(visit));
      if (!(await moveVisit(visit, movedVisit, text))) return false;
    }
    const summary = t('move.saved', { count: moves.length });
    showToast(
      untextedNames.length === 0
        ? { tone: 'success', message: summary }
        : {
            tone: 'warning',
            message: t('move.notTexted', { summary, names: untextedNames.join(', ') }),
          },
    );
    return true;
  };
}
