import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema, instantSchema } from '@/domain/fields';
import { announceVisitTime } from '@/domain/visits/announceVisitTime';
import { customerTextSchema } from '@/domain/visits/customerText';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import { requireVisitInState } from '@/domain/visits/visitState';
import { durationSchema } from '@/domain/visits/visitTime';

export const rescheduleVisit = defineCommand({
  name: 'rescheduleVisit',
  input: z.object({
    visit_id: idSchema,
    expected_start: instantSchema,
    start: instantSchema,
    duration_min: durationSchema.optional(),
    customer_text: customerTextSchema,
  }),
  async run(context, { visit_id, expected_start, start, duration_min, customer_text }) {
    const { transaction } = context;
    const before = await requireVisitInState(transaction, visit_id, {
      status: 'scheduled',
      start: expected_start,
    });
    const visit = await transaction.update('visits', visit_id, {
      start,
      duration_min,
      reminder_handled: before.reminder_handled && start === before.start,
    });
    await recordVisitEvent(context, visit, 'visit_rescheduled', {
      old_start: before.start,
      old_duration_min: before.duration_min,
      duration_min: visit.duration_min,
    });
    await announceVisitTime(context, visit, customer_text);
  },
});
