import { z } from 'zod';
import { importedCustomerSchema } from '@/domain/imports/importedCustomer';
import { defineRequest } from './defineRequest';

export const IMPORT_BATCH_SIZE = 100;

const importResultSchema = z.object({
  /** False if the organisation already has this customer. */
  is_imported: z.boolean(),
  /** Additional numbers that were left out because other customers have them. */
  used_numbers: z.array(z.string()),
});

export type ImportResult = z.output<typeof importResultSchema>;

/** Imports one batch in one transaction, and returns a result for each customer, in order. */
export const importCustomers = defineRequest({
  name: 'importCustomers',
  access: 'admin',
  input: z.object({ customers: z.array(importedCustomerSchema).max(IMPORT_BATCH_SIZE) }),
  output: z.array(importResultSchema),
  timeoutMs: 60_000,
});
