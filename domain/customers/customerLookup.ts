import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { customers, encodeNumberForId } from '@/domain/collections/customers';
import type { Customer, NewFieldsOf } from '@/domain/documents';
import { DomainError, parseInput } from '@/domain/errors';
import { getCustomerDetails } from './customerDetails';
import { addCustomerDetails, insertCustomer } from './customerWrites';
import { findPhoneContact } from './phoneContacts';

/** Matches the number that `findOrCreateCustomer` appends to an id. */
const ID_NUMBER_PATTERN = /_(\+\d+)$/;

/** Returns the customer that `customerId` now refers to, after any merge. */
export async function findCustomer(
  transaction: DocumentTransaction,
  customerId: string,
): Promise<Customer | null> {
  const customer = await transaction.get('customers', customerId);
  if (!customer) return redirectUnsyncedId(transaction, customerId);
  return customer.merged_into_id ? findCustomer(transaction, customer.merged_into_id) : customer;
}

/** Like `findCustomer`, but refuses an unknown id with `not_found`. */
export async function resolveCustomer(
  transaction: DocumentTransaction,
  customerId: string,
): Promise<Customer> {
  const customer = await findCustomer(transaction, customerId);
  if (!customer) throw new DomainError('not_found', `customers/${customerId} does not exist`);
  return customer;
}

export async function findCustomerByNumber(
  transaction: DocumentTransaction,
  number: string,
): Promise<Customer | null> {
  const contact = await findPhoneContact(transaction, number);
  const customer = contact?.customer_id
    ? await transaction.get('customers', contact.customer_id)
    : null;
  return customer && findCustomer(transaction, customer.id);
}

/** Returns each customer who has one of `numbers`, once. */
export async function findCustomersByNumbers(
  transaction: DocumentTransaction,
  numbers: string[],
): Promise<Customer[]> {
  const customersById = new Map<string, Customer>();
  for (const number of numbers) {
    const customer = await findCustomerByNumber(transaction, number);
    if (customer) customersById.set(customer.id, customer);
  }
  return [...customersById.values()];
}

/**
 * Returns the customer who has `fields.phone`, with the other `fields` added to their details, or
 * creates one. The new id is `idPrefix` followed by the number; see `redirectUnsyncedId`.
 */
export async function findOrCreateCustomer(
  transaction: DocumentTransaction,
  idPrefix: string,
  fields: Omit<NewFieldsOf<'customers'>, 'additional_phones'>,
): Promise<Customer> {
  if (!fields.phone) return insertCustomer(transaction, idPrefix, fields);
  const customer = await findCustomerByNumber(transaction, fields.phone);
  if (!customer) {
    return insertCustomer(transaction, `${idPrefix}_${encodeNumberForId(fields.phone)}`, fields);
  }
  const details = getCustomerDetails(parseInput(customers.fields, fields));
  return addCustomerDetails(transaction, customer, details);
}

/**
 * An offline phone creates a customer where the server, running the same command, finds one. The
 * phone's later commands then carry an id that the server never stored, so it resolves through the
 * number in it. The redirect is stored, because one of those commands may remove that number.
 */
async function redirectUnsyncedId(
  transaction: DocumentTransaction,
  customerId: string,
): Promise<Customer | null> {
  const number = ID_NUMBER_PATTERN.exec(customerId)?.[1];
  const customer = number ? await findCustomerByNumber(transaction, number) : null;
  if (customer) {
    await transaction.create('customers', customerId, {
      name: customer.name,
      phone: number,
      merged_into_id: customer.id,
    });
  }
  return customer;
}
