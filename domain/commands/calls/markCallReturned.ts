import { z } from 'zod';
import { isUnreturnedCall } from '@/domain/calls/missedCalls';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { assertAssignedToLine } from '@/domain/permissions';

/** For a missed call that needs no reply, or whose number was withheld. */
export const markCallReturned = defineCommand({
  name: 'markCallReturned',
  input: z.object({ call_id: idSchema }),
  async run({ transaction, actor }, input) {
    const call = await transaction.require('calls', input.call_id);
    await assertAssignedToLine(transaction, call.line_id, actor.id);
    if (!isUnreturnedCall(call)) return;
    await transaction.update('calls', call.id, {
      returned_at: transaction.nowMs,
      returned_by: actor.id,
    });
  },
});
