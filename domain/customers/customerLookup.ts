import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getPhoneContactId } from '@/domain/collections/customers';
import type { Customer, NewFieldsOf } from '@/domain/documents';

/** Returns the customer with `customerId`, or the one that it was merged into. */
export async function resolveCustomer(
  transaction: DocumentTransaction,
  customerId: string,
): Promise<Customer> {
  const customer = await transaction.require('customers', customerId);
  return customer.merged_into_id ? resolveCustomer(transaction, customer.merged_into_id) : customer;
}

export async function findCustomerByNumber(
  transaction: DocumentTransaction,
  number: string,
): Promise<Customer | null> {
  const contact = await transaction.get(
    'phone_contacts',
    getPhoneContactId(transaction.orgId, number),
  );
  return contact?.customer_id ? resolveCustomer(transaction, contact.customer_id) : null;
}

/** Returns the customer who has `fields.phone`, or creates one with `newCustomerId`. */
export async function findOrCreateCustomer(
  transaction: DocumentTransaction,
  newCustomerId: string,
  fields: NewFieldsOf<'customers'>,
): Promise<Customer> {
  const existingCustomer = fields.phone
    ? await findCustomerByNumber(transaction, fields.phone)
    : null;
  if (existingCustomer) return existingCustomer;
  if (fields.phone) await assignNumber(transaction, fields.phone, newCustomerId);
  return transaction.create('customers', newCustomerId, fields);
}

async function assignNumber(
  transaction: DocumentTransaction,
  number: string,
  customerId: string,
): Promise<void> {
  const contactId = getPhoneContactId(transaction.orgId, number);
  if (await transaction.get('phone_contacts', contactId)) {
    await transaction.update('phone_contacts', contactId, { customer_id: customerId });
  } else {
    await transaction.create('phone_contacts', contactId, { number, customer_id: customerId });
  }
}
