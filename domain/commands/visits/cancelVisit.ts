import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema, instantSchema } from '@/domain/fields';
import { customerTextSchema, queueCustomerText } from '@/domain/visits/customerText';
import { cancelReasonField } from '@/domain/visits/visitForms';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import { requireVisitInState } from '@/domain/visits/visitState';

export const cancelVisit = defineCommand({
  name: 'cancelVisit',
  input: z.object({
    visit_id: idSchema,
    expected_start: instantSchema,
    reason: cancelReasonField,
    customer_text: customerTextSchema,
  }),
  getUserText: (input) => input.reason,
  async run(context, { visit_id, expected_start, reason, customer_text }) {
    const { transaction } = context;
    const visit = await requireVisitInState(transaction, visit_id, {
      status: 'scheduled',
      start: expected_start,
    });
    await transaction.update('visits', visit_id, { status: 'cancelled', cancel_reason: reason });
    await recordVisitEvent(context, visit, 'visit_cancelled', { reason });
    await queueCustomerText(context, customer_text);
  },
});
