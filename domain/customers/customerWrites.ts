import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Customer, NewFieldsOf } from '@/domain/documents';
import { combineDetails } from './combineDetails';
import {
  getCustomerDetails,
  getCustomerFields,
  listCustomerNumbers,
  type CustomerDetails,
} from './customerDetails';
import { savePhoneContact } from './phoneContacts';

/** Creates a customer whose numbers belong to no other customer. */
export async function insertCustomer(
  transaction: DocumentTransaction,
  customerId: string,
  fields: NewFieldsOf<'customers'>,
): Promise<Customer> {
  const customer = await transaction.create('customers', customerId, fields);
  await assignNumbers(transaction, listCustomerNumbers(customer), customer.id);
  return customer;
}

/** Replaces the customer's details, and keeps the contact documents of their numbers in step. */
export async function saveCustomerDetails(
  transaction: DocumentTransaction,
  customer: Customer,
  details: CustomerDetails,
): Promise<Customer> {
  const current = getCustomerDetails(customer);
  if (JSON.stringify(details) === JSON.stringify(current)) return customer;

  const addedNumbers = details.phones.filter((number) => !current.phones.includes(number));
  const removedNumbers = current.phones.filter((number) => !details.phones.includes(number));
  await assignNumbers(transaction, addedNumbers, customer.id);
  await assignNumbers(transaction, removedNumbers, null);
  return transaction.update('customers', customer.id, getCustomerFields(details));
}

/** Adds `details` to the customer's own, without overwriting any. */
export function addCustomerDetails(
  transaction: DocumentTransaction,
  customer: Customer,
  details: CustomerDetails,
): Promise<Customer> {
  const combinedDetails = combineDetails(getCustomerDetails(customer), details);
  return saveCustomerDetails(transaction, customer, combinedDetails);
}

/** Moves the details of `duplicates` to `target`. A server write hook then repoints references. */
export async function mergeDuplicates(
  transaction: DocumentTransaction,
  target: Customer,
  duplicates: Customer[],
): Promise<Customer> {
  let merged = target;
  for (const duplicate of duplicates.filter(({ id }) => id !== target.id)) {
    merged = await addCustomerDetails(transaction, merged, getCustomerDetails(duplicate));
    await transaction.update('customers', duplicate.id, { merged_into_id: target.id });
  }
  return merged;
}

async function assignNumbers(
  transaction: DocumentTransaction,
  numbers: string[],
  customerId: string | null,
): Promise<void> {
  for (const number of numbers) {
    await savePhoneContact(transaction, number, { customer_id: customerId });
  }
}
