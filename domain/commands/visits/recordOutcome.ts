import { z } from 'zod';
import { outcomeSchema } from '@/domain/collections/visits';
import { defineCommand } from '@/domain/commands/defineCommand';
import { LONG_TEXT_MAX_LENGTH, allowNull, idSchema } from '@/domain/fields';
import { followUpSchema, saveFollowUpTodo } from '@/domain/visits/followUpTodo';
import { applyOutcomeCardMove, outcomeCardMoveSchema } from '@/domain/visits/outcomeCardMove';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import {
  assertOutcomeDetails,
  outcomeDetailsSchema,
  requireVisitInState,
  visitStateSchema,
} from '@/domain/visits/visitState';

/** Completes a visit, or corrects the outcome of a completed one. */
export const recordOutcome = defineCommand({
  name: 'recordOutcome',
  input: z
    .object({
      visit_id: idSchema,
      expected: visitStateSchema,
      /** Those of the outcome that is being corrected. */
      expected_details: allowNull(outcomeDetailsSchema),
      outcome: outcomeSchema,
      note: z.string().trim().max(LONG_TEXT_MAX_LENGTH).default(''),
      follow_up: allowNull(followUpSchema),
      card_move: allowNull(outcomeCardMoveSchema),
    })
    .refine(
      (input) => (input.outcome === 'follow_up') === (input.follow_up !== null),
      'follow_up must be set exactly when outcome is follow_up',
    ),
  // A later outcome for the visit replaces a refused one, so it must not wait for that one's to-do.
  isSkippedOnFailure: true,
  getUserText: (input) => input.note,
  async run(context, input) {
    const { visit_id, expected, expected_details, outcome, note, follow_up, card_move } = input;
    const { transaction } = context;
    const visit = await requireVisitInState(transaction, visit_id, expected);
    if (expected_details) await assertOutcomeDetails(transaction, visit, expected_details);
    await transaction.update('visits', visit_id, {
      status: 'completed',
      outcome,
      outcome_note: note || null,
      cancel_reason: null,
    });
    await saveFollowUpTodo(context, visit, follow_up);
    const kind = visit.outcome ? 'visit_outcome_corrected' : 'visit_outcome_recorded';
    await recordVisitEvent(context, visit, kind, { outcome, note });
    if (card_move) await applyOutcomeCardMove(context, card_move);
  },
});
