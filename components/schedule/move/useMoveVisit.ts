import { useCommand } from '@/components/session/useCommand';
import { reassignVisit } from '@/domain/commands/visits/reassignVisit';
import { rescheduleVisit } from '@/domain/commands/visits/rescheduleVisit';
import type { Visit } from '@/domain/documents';
import type { CustomerText } from '@/domain/visits/customerText';
import { isSameTime, type VisitSlot } from '@/domain/visits/visitTime';

type MoveVisit = (visit: Visit, slot: VisitSlot, customerText: CustomerText) => Promise<boolean>;

/** Returns a function that queues whatever differs in `slot`, and resolves with whether it did. */
export function useMoveVisit(): MoveVisit {
  const queueReschedule = useCommand(rescheduleVisit);
  const queueReassignment = useCommand(reassignVisit);
  return async (visit, slot, customerText) => {
    if (!isSameTime(visit, slot)) {
      const clientId = await queueReschedule({
        visit_id: visit.id,
        expected_start: visit.start,
        start: slot.start,
        ...(slot.duration_min !== visit.duration_min && { duration_min: slot.duration_min }),
        customer_text: customerText,
      });
      if (!clientId) return false;
    }
    if (slot.assignee_id === visit.assignee_id) return true;
    const clientId = await queueReassignment({
      visit_id: visit.id,
      expected_assignee_id: visit.assignee_id,
      assignee_id: slot.assignee_id,
    });
    return clientId !== null;
  };
}
