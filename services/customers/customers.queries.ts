import { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getPhoneContactId } from '@/domain/collections/customers';
import type { LastContact } from '@/domain/customers/contactChannel';
import { findCustomer, findCustomerByNumber } from '@/domain/customers/customerLookup';
import { parseCustomerSearchTerms } from '@/domain/customers/searchTerms';
import type { Customer, PhoneContact } from '@/domain/documents';
import { normalizeSearchText } from '@/domain/search';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';

/**
 * Finds customers by name, address, e-mail address or any part of a number. Blank `text` lists all.
 * Names that start with the first term come first, and customers without a name last.
 */
export const customerSearchQuery = defineQuery({
  name: 'customerSearch',
  tables: ['customers'],
  run({ store }, { text, limit }: { text: string; limit: number }): Promise<Customer[]> {
    const terms = parseCustomerSearchTerms(text);
    const conditions = terms.map(
      (spellings) => `AND (${spellings.map(() => 'instr(search_text, ?)').join(' OR ')})`,
    );
    // The scan reads only `search_text`, which starts with the name and is empty after a merge.
    return store.queryData(
      `SELECT data FROM (
         SELECT rowid AS row_id, search_text AS sort_text,
           (instr(search_text, ?) != 1) + (search_text < ' ') AS rank
         FROM customers WHERE search_text != '' ${conditions.join(' ')}
         ORDER BY rank, sort_text LIMIT ?
       ) CROSS JOIN customers ON customers.rowid = row_id
       ORDER BY rank, sort_text`,
      [terms[0]?.[0] ?? '', ...terms.flat(), limit],
    );
  },
});

export const customerCountQuery = defineQuery({
  name: 'customerCount',
  tables: ['customers'],
  run: ({ store }): Promise<number> => store.count('customers', `WHERE search_text != ''`),
});

/** Another customer with the same name or e-mail address, each of which is a line of `search_text`. */
export const possibleDuplicateQuery = defineQuery({
  name: 'possibleDuplicateCustomer',
  tables: ['customers'],
  async run({ store }, customerId: string): Promise<Customer | null> {
    const customer = await store.get('customers', customerId);
    const searchLines = [customer?.name, customer?.email].map((value) =>
      value ? `\n${normalizeSearchText(value)}\n` : null,
    );
    const [duplicate] = await store.list(
      'customers',
      'WHERE (instr(char(10) || search_text, ?) OR instr(search_text, ?)) AND id != ? LIMIT 1',
      [...searchLines, customerId],
    );
    return duplicate ?? null;
  },
});

/** The customer that an id now refers to, after any merge. */
export const customerQuery = defineQuery({
  name: 'customer',
  tables: ['customers', 'phone_contacts'],
  run: async (context, customerId: string | null): Promise<Customer | null> =>
    customerId === null ? null : findCustomer(createReadTransaction(context), customerId),
});

export const customerByNumberQuery = defineQuery({
  name: 'customerByNumber',
  tables: ['customers', 'phone_contacts'],
  run: (context, number: string): Promise<Customer | null> =>
    findCustomerByNumber(createReadTransaction(context), number),
});

export const phoneContactsQuery = defineQuery({
  name: 'customerPhoneContacts',
  tables: ['phone_contacts'],
  async run({ store, orgId }, numbers: string[]): Promise<PhoneContact[]> {
    const ids = numbers.map((number) => getPhoneContactId(orgId, number));
    return [...(await store.getMany('phone_contacts', ids)).values()];
  },
});

/** The line and number of the customer's latest text or call on one of the user's lines. */
export const lastContactQuery = defineQuery({
  name: 'customerLastContact',
  tables: ['conversations', 'calls'],
  async run({ store }, customerId: string): Promise<LastContact | null> {
    const [lastContact] = await store.query<LastContact>(
      `SELECT data ->> 'line_id' AS lineId, data ->> 'number' AS number FROM (
         SELECT data, data ->> 'last_message_at' AS at FROM conversations
         WHERE data ->> 'customer_id' = ?1
         UNION ALL
         SELECT data, data ->> 'started_at' FROM calls WHERE data ->> 'customer_id' = ?1
       ) ORDER BY at DESC LIMIT 1`,
      [customerId],
    );
    return lastContact ?? null;
  },
});

/** Lets a query use the domain's lookups. The transaction is never committed. */
function createReadTransaction({ store, orgId }: QueryContext): DocumentTransaction {
  return new DocumentTransaction(store, orgId, Date.now());
}
