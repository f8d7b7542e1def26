import { importCustomers } from '@/domain/requests/imports';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import type { Feature } from '@/functions/src/core/server';
import { importCustomerBatch } from './importCustomerBatch';

const importHandler = handleRequest(importCustomers, ({ server, actor }, { customers }) =>
  runUserTransaction(server, actor, (transaction) => importCustomerBatch(transaction, customers)),
);

export const importsFeature: Feature = { requestHandlers: [importHandler] };
