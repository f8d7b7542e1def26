import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Customer, PhoneLine } from '@/domain/documents';
import { isTextableNumber } from '@/domain/texting/sendRestriction';

export interface CustomerLine {
  line: PhoneLine;
  /** The customer's number. */
  number: string;
}

/**
 * Returns the line and number of the customer's latest text or call, or else the organisation's
 * first line and the customer's first number. Returns null if there is no line or textable number.
 */
export async function findCustomerLine(
  transaction: DocumentTransaction,
  customer: Customer,
): Promise<CustomerLine | null> {
  const numbers = [customer.phone ?? '', ...customer.additional_phones].filter(isTextableNumber);
  const filters = { customer_id: customer.id };
  const conversations = await transaction.find('conversations', filters);
  const calls = await transaction.find('calls', filters);
  const [latest] = [
    ...conversations.map((conversation) => ({
      ...conversation,
      contactedAtMs: conversation.last_message_at,
    })),
    ...calls.map((call) => ({ ...call, contactedAtMs: call.started_at })),
  ]
    .filter(({ number }) => number !== null && numbers.includes(number))
    .sort((left, right) => right.contactedAtMs - left.contactedAtMs);
  const lines = (await transaction.find('phone_lines', {})).sort(
    (left, right) => left.created_at - right.created_at || left.label.localeCompare(right.label),
  );
  const line = lines.find(({ id }) => id === latest?.line_id) ?? lines[0];
  const number = latest?.number ?? numbers[0];
  return line && number ? { line, number } : null;
}
