import { z } from 'zod';
import { declineRingAttempt } from '@/domain/calls/ringAttempts';
import { defineCommand } from '@/domain/commands/defineCommand';
import { findCustomerByNumber } from '@/domain/customers/customerLookup';
import { idSchema, instantSchema } from '@/domain/fields';
import { assertAssignedToLine } from '@/domain/permissions';

/** Logs a call that this phone could not connect, in the entry that the server may already have. */
export const recordFailedCall = defineCommand({
  name: 'recordFailedCall',
  input: z.object({
    call_id: idSchema,
    ring_attempt_id: idSchema.optional(),
    line_id: idSchema,
    number: z.e164().nullable(),
    direction: z.enum(['in', 'out']),
    started_at: instantSchema,
  }),
  async run({ transaction, actor }, { call_id: callId, ring_attempt_id: attemptId, ...fields }) {
    const call = await transaction.get('calls', callId);
    await assertAssignedToLine(transaction, call?.line_id ?? fields.line_id, actor.id);

    if (!call) {
      const customer = fields.number
        ? await findCustomerByNumber(transaction, fields.number)
        : null;
      await transaction.create('calls', callId, {
        ...fields,
        started_at: Math.min(fields.started_at, transaction.nowMs),
        customer_id: customer?.id ?? null,
        user_id: actor.id,
        status: 'failed',
      });
    } else if (attemptId) {
      // Counts as a decline: teammates can still answer, and otherwise the caller gets voicemail.
      await transaction.update('calls', callId, {
        ...declineRingAttempt(call, attemptId, actor.id, transaction.nowMs),
        has_failed_answer: true,
      });
    } else if (call.user_id === actor.id && call.answered_at === null) {
      await transaction.update('calls', callId, {
        status: 'failed',
        phase: 'ended',
        phase_expires_at: null,
      });
    }
  },
});
