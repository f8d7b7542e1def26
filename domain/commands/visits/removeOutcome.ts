import { z } from 'zod';
import { outcomeSchema } from '@/domain/collections/visits';
import { defineCommand } from '@/domain/commands/defineCommand';
import { allowNull, idSchema } from '@/domain/fields';
import { saveFollowUpTodo } from '@/domain/visits/followUpTodo';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import {
  assertOutcomeDetails,
  outcomeDetailsSchema,
  requireVisitInState,
} from '@/domain/visits/visitState';
import { reassignVisit } from './reassignVisit';

/** Puts a completed visit back on the schedule. Its note is kept for the next outcome. */
export const removeOutcome = defineCommand({
  name: 'removeOutcome',
  input: z.object({
    visit_id: idSchema,
    expected_outcome: outcomeSchema,
    expected_details: allowNull(outcomeDetailsSchema),
  }),
  async run(context, { visit_id, expected_outcome, expected_details }) {
    const { transaction, actor } = context;
    const visit = await requireVisitInState(transaction, visit_id, {
      status: 'completed',
      outcome: expected_outcome,
    });
    if (expected_details) await assertOutcomeDetails(transaction, visit, expected_details);
    await transaction.update('visits', visit_id, { status: 'scheduled', outcome: null });
    await saveFollowUpTodo(context, visit, null);
    await recordVisitEvent(context, visit, 'visit_outcome_removed');

    // Deactivation reassigns only scheduled visits, so a completed one can have an inactive assignee.
    const assignee = await transaction.get('users', visit.assignee_id);
    if (assignee?.is_active) return;
    await reassignVisit.run(context, {
      visit_id,
      expected_assignee_id: visit.assignee_id,
      assignee_id: actor.id,
    });
  },
});
