import { z } from 'zod';
import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { outcomeSchema, visitStatusSchema } from '@/domain/collections/visits';
import type { Visit } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { instantSchema } from '@/domain/fields';

/** What the user saw. A command carries it, so that it cannot overwrite a teammate's newer change. */
export const visitStateSchema = z.object({
  status: visitStatusSchema,
  outcome: outcomeSchema.nullable(),
  start: instantSchema,
});

type ExpectedState = Pick<Visit, 'status'> &
  Partial<Pick<Visit, 'outcome' | 'start' | 'assignee_id'>>;

const STATUS_ERROR_CODES = {
  scheduled: 'visit_changed',
  completed: 'visit_completed',
  cancelled: 'visit_cancelled',
};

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
