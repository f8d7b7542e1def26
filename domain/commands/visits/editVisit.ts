import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { resolveCustomer } from '@/domain/customers/customerLookup';
import { idSchema } from '@/domain/fields';
import { assertOwner } from '@/domain/permissions';
import { locationSchema } from '@/domain/visits/locations';
import { visitTitleField } from '@/domain/visits/visitForms';
import { recordVisitEvent } from '@/domain/visits/visitHistory';
import { saveVisitSite } from '@/domain/visits/visitSite';

/** Changes the job, the address or both. A field that is left out stays as it is. */
export const editVisit = defineCommand({
  name: 'editVisit',
  input: z.object({
    visit_id: idSchema,
    title: visitTitleField.optional(),
    location: locationSchema.optional(),
  }),
  getUserText: ({ title, location }) => [title, location?.address].filter(Boolean).join('\n'),
  async run(context, { visit_id, title, location }) {
    const { transaction, actor } = context;
    const visit = await transaction.require('visits', visit_id);
    assertOwner(visit, actor);
    const customer = await resolveCustomer(transaction, visit.customer_id);
    const site = location && (await saveVisitSite(transaction, customer, location));
    await transaction.update('visits', visit_id, { title, ...site });
    await recordVisitEvent(context, visit, 'visit_edited', {
      title: title ?? null,
      address: site?.address ?? null,
    });
  },
});
