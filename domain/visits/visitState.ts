import { z } from 'zod';
import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { outcomeSchema, visitStatusSchema } from '@/domain/collections/visits';
import type { Visit } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { idSchema, instantSchema } from '@/domain/fields';
import { OUTCOME_EVENT_KINDS, findOutcomeRecorderId } from './visitHistory';

/** What the user saw. A command carries it, so that it cannot overwrite a teammate's newer change. */
export const visitStateSchema = z.object({
  status: visitStatusSchema,
  outcome: outcomeSchema.nullable(),
  start: instantSchema,
});

/** Distinguishes the outcome that the user saw from a teammate's outcome of the same kind. */
export const outcomeDetailsSchema = z.object({
  note: z.string().trim(),
  /** Null when the phone does not hold the outcome's history event. */
  recorder_id: idSchema.nullable(),
});

export type OutcomeDetails = z.output<typeof outcomeDetailsSchema>;

type ExpectedState = Pick<Visit, 'status'> &
  Partial<Pick<Visit, 'outcome' | 'start' | 'assignee_id'>>;

const STATUS_ERROR_CODES = {
  scheduled: 'visit_changed',
  completed: 'visit_completed',
  cancelled: 'visit_cancelled',
};

/** The codes with which `requireVisitInState` refuses a visit that a teammate has changed. */
export const VISIT_CONFLICT_CODES = [...Object.values(STATUS_ERROR_CODES), 'visit_rescheduled'];

/** True if `visit` is as the user saw it. Does not compare the recorder, which is in its history. */
export function isVisitUnchanged(
  visit: Visit,
  expected: z.output<typeof visitStateSchema>,
  expectedDetails: OutcomeDetails | null,
): boolean {
  if (expectedDetails && expectedDetails.note !== (visit.outcome_note ?? '')) return false;
  return visitStateSchema.keyof().options.every((field) => visit[field] === expected[field]);
}

/** Returns the visit, or refuses with a code that names how it differs from `expected`. */
export async function requireVisitInState(
  transaction: DocumentTransaction,
  visitId: string,
  expected: ExpectedState,
): Promise<Visit> {
  const visit = await transaction.require('visits', visitId);

  function assertField(field: keyof ExpectedState, errorCode: string): void {
    if (expected[field] === undefined || expected[field] === visit[field]) return;
    throw new DomainError(
      errorCode,
      `Visit ${visitId} has ${field} ${visit[field]}, expected ${expected[field]}`,
    );
  }

  assertField('status', STATUS_ERROR_CODES[visit.status]);
  assertField('outcome', 'visit_completed');
  assertField('start', 'visit_rescheduled');
  assertField('assignee_id', 'visit_changed');
  return visit;
}

/** Refuses with `visit_completed` if the outcome's note or recorder differs from `expected`. */
export async function assertOutcomeDetails(
  transaction: DocumentTransaction,
  visit: Visit,
  expected: OutcomeDetails,
): Promise<void> {
  if ((visit.outcome_note ?? '') !== expected.note) {
    throw new DomainError('visit_completed', `Visit ${visit.id} has an unexpected outcome_note`);
  }
  if (expected.recorder_id === null) return;
  // Reading other events would make the outbox entry wait for the entries that create them.
  const eventLists = await Promise.all(
    OUTCOME_EVENT_KINDS.map((kind) =>
      transaction.find('history_events', { visit_id: visit.id, kind }),
    ),
  );
  const recorderId = findOutcomeRecorderId(eventLists.flat());
  if (recorderId !== expected.recorder_id) {
    throw new DomainError(
      'visit_completed',
      `Visit ${visit.id} has an outcome by ${recorderId}, expected ${expected.recorder_id}`,
    );
  }
}
