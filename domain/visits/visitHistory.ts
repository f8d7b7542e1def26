import { recordHistoryEvent } from '@/domain/board/recordHistoryEvent';
import type { CommandContext } from '@/domain/commands/defineCommand';
import type { HistoryEvent, Visit } from '@/domain/documents';

type VisitEventKind =
  | 'visit_booked'
  | 'visit_edited'
  | 'visit_rescheduled'
  | 'visit_reassigned'
  | 'visit_cancelled'
  | 'visit_deleted'
  | 'visit_outcome_recorded'
  | 'visit_outcome_corrected'
  | 'visit_outcome_removed';

export const OUTCOME_EVENT_KINDS: HistoryEvent['kind'][] = [
  'visit_outcome_recorded',
  'visit_outcome_corrected',
];

/** Returns who last recorded or corrected the outcome in one visit's `events`, or null. */
export function findOutcomeRecorderId(events: HistoryEvent[]): string | null {
  const outcomeEvents = events.filter(({ kind }) => OUTCOME_EVENT_KINDS.includes(kind));
  return outcomeEvents.sort((left, right) => left.at - right.at).at(-1)?.actor_id ?? null;
}

/** Logs the event in the history of `visit`, and of its card if it has one. */
export async function recordVisitEvent(
  { transaction, actor, clientId }: CommandContext,
  visit: Visit,
  kind: VisitEventKind,
  payload: HistoryEvent['payload'] = {},
): Promise<void> {
  await recordHistoryEvent(transaction, `${clientId}_${kind}`, {
    visit_id: visit.id,
    card_id: visit.card_id,
    actor_id: actor.id,
    kind,
    payload: { start: visit.start, ...payload },
  });
}
