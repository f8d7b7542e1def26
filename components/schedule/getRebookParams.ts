import type { Booking } from '@/domain/commands/visits/bookVisit';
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

/** Fills New visit in with the refused `booking` of the outbox entry `clientId`. */
export function getRefusedBookingParams(clientId: string, booking: Booking): NewVisitParams {
  return {
    customerId: booking.customer_id,
    cardId: booking.card_id ?? undefined,
    title: booking.title,
    start: booking.start,
    durationMin: booking.duration_min,
    assigneeId: booking.assignee_id,
    replacedBooking: { clientId, input: booking },
  };
}
