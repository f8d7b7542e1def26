import type { Visit } from '@/domain/documents';
import type { NewVisitParams } from './routes';

/** Fills New visit in with everything about `visit` but its time. */
export function getRebookParams(visit: Visit): NewVisitParams {
  const isJobClosed = visit.outcome === 'won' || visit.outcome === 'lost';
  return {
    customerId: visit.customer_id,
    cardId: isJobClosed ? undefined : (visit.card_id ?? undefined),
    title: visit.title,
    address: visit.address,
    durationMin: visit.duration_min,
    assigneeId: visit.assignee_id,
  };
}
