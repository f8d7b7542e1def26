import { z } from 'zod';
import { MISSED_STATUSES } from '@/domain/calls/missedCalls';
import { defineCommand } from '@/domain/commands/defineCommand';
import { CUSTOMER_LIST_MAX_LENGTH, storedNumberSchema } from '@/domain/customers/customerInput';
import { savePhoneContact } from '@/domain/customers/phoneContacts';
import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { ANSWERED_FIELDS } from '@/domain/texting/needsReply';

export const setNumbersBlocked = defineCommand({
  name: 'setNumbersBlocked',
  input: z.object({
    numbers: z.array(storedNumberSchema).min(1).max(CUSTOMER_LIST_MAX_LENGTH),
    is_blocked: z.boolean(),
  }),
  async run({ transaction }, { numbers, is_blocked }) {
    for (const number of numbers) {
      await savePhoneContact(transaction, number, { blocked: is_blocked });
      if (is_blocked) await clearUnansweredContacts(transaction, number);
    }
  },
});

/** Nobody will answer a blocked number, so its texts and missed calls leave every count. */
async function clearUnansweredContacts(
  transaction: DocumentTransaction,
  number: string,
): Promise<void> {
  for (const { id } of await transaction.find('conversations', { number })) {
    await transaction.update('conversations', id, {
      ...ANSWERED_FIELDS,
      unread_count: 0,
    });
  }
  for (const status of MISSED_STATUSES) {
    for (const { id } of await transaction.find('calls', { number, status, returned_at: null })) {
      await transaction.update('calls', id, { returned_at: transaction.nowMs });
    }
  }
}
