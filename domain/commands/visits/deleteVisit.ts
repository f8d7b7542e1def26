import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { assertOwner } from '@/domain/permissions';
import { recordVisitEvent } from '@/domain/visits/visitHistory';

export const deleteVisit = defineCommand({
  name: 'deleteVisit',
  input: z.object({ visit_id: idSchema }),
  async run(context, { visit_id }) {
    const { transaction, actor } = context;
    const visit = await transaction.require('visits', visit_id);
    assertOwner(visit, actor);
    await transaction.delete('visits', visit_id);
    if (visit.card_id) await recordVisitEvent(context, visit, 'visit_deleted');
  },
});
