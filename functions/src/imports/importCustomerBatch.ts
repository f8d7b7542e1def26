import { createHash, randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getCustomerDetails, listCustomerNumbers } from '@/domain/customers/customerDetails';
import { findCustomerByNumber } from '@/domain/customers/customerLookup';
import { addCustomerDetails, insertCustomer } from '@/domain/customers/customerWrites';
import { getNumberlessKey, type importedCustomerSchema } from '@/domain/imports/importedCustomer';
import type { ImportResult } from '@/domain/requests/imports';

type CustomerFields = z.output<typeof importedCustomerSchema>;

const ALREADY_CUSTOMER: ImportResult = { is_imported: false, used_numbers: [] };

/** Adds the customers that the organisation lacks, so repeating a batch adds nothing. */
export async function importCustomerBatch(
  transaction: DocumentTransaction,
  customers: CustomerFields[],
): Promise<ImportResult[]> {
  // The transaction caches its reads, so these parallel ones save the loop a round trip per row.
  const [knownKeys] = await Promise.all([
    findNumberlessKeys(transaction, customers),
    ...customers
      .flatMap(listCustomerNumbers)
      .map((number) => findCustomerByNumber(transaction, number)),
  ]);
  const results: ImportResult[] = [];
  for (const fields of customers) {
    if (fields.phone) results.push(await importByNumber(transaction, fields.phone, fields));
    else results.push(await importWithoutNumber(transaction, fields, knownKeys));
  }
  return results;
}

/** A customer who has only texted or called has no name yet, and gains the imported details. */
async function importByNumber(
  transaction: DocumentTransaction,
  number: string,
  fields: CustomerFields,
): Promise<ImportResult> {
  const existing = await findCustomerByNumber(transaction, number);
  if (existing && (existing.name !== '' || fields.name === '')) return ALREADY_CUSTOMER;

  const usedNumbers: string[] = [];
  const freeNumbers: string[] = [];
  for (const additionalNumber of fields.additional_phones) {
    const numberOwner = await findCustomerByNumber(transaction, additionalNumber);
    if (numberOwner && numberOwner.id !== existing?.id) usedNumbers.push(additionalNumber);
    else freeNumbers.push(additionalNumber);
  }
  const newFields = { ...fields, additional_phones: freeNumbers, lat: null, lng: null };
  if (existing) await addCustomerDetails(transaction, existing, getCustomerDetails(newFields));
  else await insertCustomer(transaction, randomUUID(), newFields);
  return { is_imported: true, used_numbers: usedNumbers };
}

async function importWithoutNumber(
  transaction: DocumentTransaction,
  fields: CustomerFields,
  knownKeys: Set<string>,
): Promise<ImportResult> {
  const key = getNumberlessKey(fields);
  // The id derives from the row, so the row is still recognized after its customer was edited.
  const customerId = createHash('sha256').update(`${transaction.orgId}/${key}`).digest('hex');
  if (knownKeys.has(key) || (await transaction.get('customers', customerId)))
    return ALREADY_CUSTOMER;
  await insertCustomer(transaction, customerId, { ...fields, additional_phones: [] });
  return { is_imported: true, used_numbers: [] };
}

/** Returns the keys of stored customers who share a name with one of `customers` that has no number. */
async function findNumberlessKeys(
  transaction: DocumentTransaction,
  customers: CustomerFields[],
): Promise<Set<string>> {
  const matches = await Promise.all(
    customers
      .filter(({ phone }) => phone === null)
      .map(({ name }) => transaction.find('customers', { name })),
  );
  return new Set(matches.flat().map(getNumberlessKey));
}
