import { findCustomer } from '@/domain/customers/customerLookup';
import { defineWriteHook, type WriteHook } from '@/functions/src/core/writeHooks';

/** The collections with a `customer_id`, other than `phone_contacts`, which the merge itself moves. */
const REFERRING_COLLECTIONS = [
  'conversations',
  'calls',
  'visits',
  'cards',
  'todos',
  'reviews',
] as const;

const repointExistingReferences = defineWriteHook(
  'customers',
  async ({ transaction }, { before, after }) => {
    if (!before || before.merged_into_id || !after?.merged_into_id) return;
    for (const collection of REFERRING_COLLECTIONS) {
      for (const { id } of await transaction.find(collection, { customer_id: after.id })) {
        await transaction.update(collection, id, { customer_id: after.merged_into_id });
      }
    }
  },
);

/** Covers a write that was prepared before the merge, such as a queued command. */
function createNewReferenceHook(collection: (typeof REFERRING_COLLECTIONS)[number]): WriteHook {
  return defineWriteHook(collection, async ({ transaction }, { before, after }) => {
    if (!after?.customer_id || after.customer_id === before?.customer_id) return;
    const customer = await findCustomer(transaction, after.customer_id);
    if (customer && customer.id !== after.customer_id) {
      await transaction.update(collection, after.id, { customer_id: customer.id });
    }
  });
}

/** A number that is taken from one customer and given to another brings its conversations along. */
const repointConversationsOfNumber = defineWriteHook(
  'phone_contacts',
  async ({ transaction }, { before, after }) => {
    if (!before || !after?.customer_id || after.customer_id === before.customer_id) return;
    for (const { id } of await transaction.find('conversations', { number: after.number })) {
      await transaction.update('conversations', id, { customer_id: after.customer_id });
    }
  },
);

export const customerReferenceHooks: WriteHook[] = [
  repointExistingReferences,
  repointConversationsOfNumber,
  ...REFERRING_COLLECTIONS.map(createNewReferenceHook),
];
