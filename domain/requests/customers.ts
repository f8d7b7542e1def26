import { z } from 'zod';
import { idSchema } from '@/domain/fields';
import { defineRequest } from './defineRequest';

/** Merges the duplicate into the target, and returns the id of the customer that remains. */
export const mergeCustomers = defineRequest({
  name: 'mergeCustomers',
  access: 'member',
  input: z.object({ target_id: idSchema, duplicate_id: idSchema }),
  output: idSchema,
  timeoutMs: 30_000,
});
