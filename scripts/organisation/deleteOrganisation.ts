import { z } from 'zod';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { deleteObjectsByPrefix } from '@/functions/src/storage/objectStorage';
import { defineOperatorCommand, orgOption, requiredOption } from './operatorCommand';

const BATCH_SIZE = 500;

/**
 * The organisation's own document is deleted last, so an interrupted run can be repeated. Auth
 * users stay, because a phone needs a valid token to receive `access_revoked` and erase its data.
 */
export const deleteOrganisation = defineOperatorCommand({
  name: 'delete',
  usage: '--org ORG_ID --confirm ORGANISATION_NAME',
  options: z.object({ org: orgOption, confirm: requiredOption }),
  async run(server, { org, confirm }) {
    await runSystemTransaction(server, org, async (transaction) => {
      const { name } = await transaction.require('organisations', org);
      if (confirm !== name)
        throw new Error(`--confirm must equal the organisation's name "${name}", got "${confirm}"`);
      for (const { id } of await transaction.find('users', { is_active: true })) {
        await transaction.update('users', id, { is_active: false });
      }
    });
    // Without lines, the carrier's webhooks add no more documents.
    await deleteDocuments(server, 'phone_lines', org);
    for (const { id: collection } of await server.firestore.listCollections()) {
      if (collection !== 'organisations') await deleteDocuments(server, collection, org);
    }
    await deleteObjectsByPrefix(server.settings.storage, `${org}/`);
    await deleteDocuments(server, 'organisations', org);
    return `Deleted ${confirm} with its documents and files. Release or port its numbers at the carrier.`;
  },
});

async function deleteDocuments(
  { firestore }: Server,
  collection: string,
  orgId: string,
): Promise<void> {
  const query = firestore
    .collection(collection)
    .where('org_id', '==', orgId)
    .select()
    .limit(BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = firestore.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    await batch.commit();
  }
}
