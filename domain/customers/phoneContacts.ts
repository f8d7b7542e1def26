import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getPhoneContactId } from '@/domain/collections/customers';
import type { FieldsOf, PhoneContact } from '@/domain/documents';

export function findPhoneContact(
  transaction: DocumentTransaction,
  number: string,
): Promise<PhoneContact | null> {
  return transaction.get('phone_contacts', getPhoneContactId(transaction.orgId, number));
}

/** Changes the contact document of `number`, and creates it on first use. */
export async function savePhoneContact(
  transaction: DocumentTransaction,
  number: string,
  changes: Partial<FieldsOf<'phone_contacts'>>,
): Promise<PhoneContact> {
  const contactId = getPhoneContactId(transaction.orgId, number);
  return (await transaction.get('phone_contacts', contactId))
    ? transaction.update('phone_contacts', contactId, changes)
    : transaction.create('phone_contacts', contactId, { ...changes, number });
}
