import { resolveCustomer } from '@/domain/customers/customerLookup';
import { mergeDuplicates } from '@/domain/customers/customerWrites';
import { mergeCustomers } from '@/domain/requests/customers';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import type { Feature } from '@/functions/src/core/server';
import { customerReferenceHooks } from './customerReferences';

// Both ids are resolved first, so a repeated or opposite merge changes nothing and makes no cycle.
const mergeHandler = handleRequest(mergeCustomers, ({ server, actor }, input) =>
  runUserTransaction(server, actor, async (transaction) => {
    const target = await resolveCustomer(transaction, input.target_id);
    const duplicate = await resolveCustomer(transaction, input.duplicate_id);
    return (await mergeDuplicates(transaction, target, [duplicate])).id;
  }),
);

export const customersFeature: Feature = {
  requestHandlers: [mergeHandler],
  writeHooks: customerReferenceHooks,
};
