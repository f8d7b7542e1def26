import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { CUSTOMER_LIST_MAX_LENGTH, storedNumberSchema } from '@/domain/customers/customerInput';
import { savePhoneContact } from '@/domain/customers/phoneContacts';

export const setNumbersBlocked = defineCommand({
  name: 'setNumbersBlocked',
  input: z.object({
    numbers: z.array(storedNumberSchema).min(1).max(CUSTOMER_LIST_MAX_LENGTH),
    is_blocked: z.boolean(),
  }),
  async run({ transaction }, { numbers, is_blocked }) {
    for (const number of numbers) {
      await savePhoneContact(transaction, number, { blocked: is_blocked });
    }
  },
});
