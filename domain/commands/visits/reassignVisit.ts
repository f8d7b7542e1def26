import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { requireActiveUser } from '@/domain/permissions';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import { requireVisitInState } from '@/domain/visits/visitState';

export const reassignVisit = defineCommand({
  name: 'reassignVisit',
  input: z.object({ visit_id: idSchema, expected_assignee_id: idSchema, assignee_id: idSchema }),
  async run(context, { visit_id, expected_assignee_id, assignee_id }) {
    const { transaction } = context;
    const visit = await requireVisitInState(transaction, visit_id, {
      status: 'scheduled',
      assignee_id: expected_assignee_id,
    });
    const assignee = await requireActiveUser(transaction, assignee_id);
    const previousAssignee = await transaction.get('users', visit.assignee_id);
    await transaction.update('visits', visit_id, { assignee_id });
    await recordVisitEvent(context, visit, 'visit_reassigned', {
      old_assignee_name: previousAssignee?.name ?? null,
      assignee_name: assignee.name,
    });
  },
});
