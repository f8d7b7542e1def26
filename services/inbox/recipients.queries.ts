import { listCustomerNumbers } from '@/domain/customers/customerDetails';
import type { Customer } from '@/domain/documents';
import { normalizePhoneNumber } from '@/domain/phone';
import { isTextableNumber } from '@/domain/texting/sendRestriction';
import { customerByNumberQuery, customerSearchQuery } from '@/services/customers/customers.queries';
import { defineQuery } from '@/services/store/defineQuery';

export interface Recipient {
  id: string;
  number: string;
  /** Null for a number that no customer has. */
  customerId: string | null;
  name: string;
}

/** Returns the number that `text` spells, or else each textable number of the matching customers. */
export const recipientsQuery = defineQuery({
  name: 'textRecipients',
  tables: ['customers', 'phone_contacts'],
  async run(
    context,
    { text, region, limit }: { text: string; region: string; limit: number },
  ): Promise<{ recipients: Recipient[]; hasMore: boolean }> {
    const typedNumber = normalizePhoneNumber(text, region);
    if (typedNumber) {
      const customer = await customerByNumberQuery.run(context, typedNumber);
      return { recipients: [createRecipient(typedNumber, customer)], hasMore: false };
    }
    const customers = await customerSearchQuery.run(context, { text, limit });
    const recipients = customers.flatMap((customer) =>
      listCustomerNumbers(customer)
        .filter(isTextableNumber)
        .map((number) => createRecipient(number, customer)),
    );
    return { recipients, hasMore: customers.length === limit };
  },
});

function createRecipient(number: string, customer: Customer | null): Recipient {
  const customerId = customer?.id ?? null;
  return { id: `${customerId}:${number}`, number, customerId, name: customer?.name ?? '' };
}
