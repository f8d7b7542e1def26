import { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getPhoneContactId } from '@/domain/collections/customers';
import type { LastContact } from '@/domain/customers/contactChannel';
import { findCustomer, findCustomerByNumber } from '@/domain/customers/customerLookup';
import { parseCustomerSearchTerms } from '@/domain/customers/searchTerms';
import type { Customer, PhoneContact } from '@/domain/documents';
import { normalizeSearchText } from '@/domain/search';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';

// `search_text` is the name, a line break and the other values. A merged duplicate's is empty.
const FIRST_UNNAMED_TEXT = '\n';
const FIRST_NAMED_TEXT = ' ';
const LAST_CHARACTER = '\u{10FFFF}';

/**
 * Finds customers by name, address, e-mail address or any part of a number. Blank `text` lists all.
 * Names that start with the first term come first, and customers without a name last.
 */
export const customerSearchQuery = defineQuery({
  name: 'customerSearch',
  tables: ['customers'],
  async run({ store }, { text, limit }: { text: string; limit: number }): Promise<Customer[]> {
    const terms = parseCustomerSearchTerms(text);
    const conditions = terms.map(
      (spellings) => `AND (${spellings.map(() => 'search_text GLOB ?').join(' OR ')})`,
    );
    const patterns = terms.flat().map((spelling) => `*${escapeGlob(spelling)}*`);
    const customers: Customer[] = [];
    // Each range is read from the `search_text` index in order, and only until `limit` is reached.
    for (const range of listSearchRanges(terms[0]?.[0] ?? '')) {
      if (customers.length >= limit) break;
      const matches = await store.list(
        'customers',
        `WHERE search_text >= ? AND search_text < ? ${conditions.join(' ')}
         ORDER BY search_text LIMIT ?`,
        [...range, ...patterns, limit - customers.length],
      );
      customers.push(...matches);
    }
    return customers;
  },
});

export const customerCountQuery = defineQuery({
  name: 'customerCount',
  tables: ['customers'],
  run: ({ store }): Promise<number> => store.count('customers', `WHERE search_text > ''`),
});

/** Another customer with the same name or e-mail address, each of which is a line of `search_text`. */
export const possibleDuplicateQuery = defineQuery({
  name: 'possibleDuplicateCustomer',
  tables: ['customers'],
  async run({ store }, customerId: string): Promise<Customer | null> {
    const customer = await store.get('customers', customerId);
    const createGlobPattern = (value: string): string => escapeGlob(normalizeSearchText(value));
    const [duplicate] = await store.list(
      'customers',
      `WHERE search_text > '' AND (search_text GLOB ? OR search_text GLOB ?) AND id != ? LIMIT 1`,
      [
        customer?.name ? `${createGlobPattern(customer.name)}\n*` : null,
        customer?.email ? `*\n${createGlobPattern(customer.email)}\n*` : null,
        customerId,
      ],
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

/** Returns disjoint ranges of `search_text`: names with `prefix`, the other names, then no name. */
function listSearchRanges(prefix: string): [start: string, end: string][] {
  const unnamedRange: [string, string] = [FIRST_UNNAMED_TEXT, FIRST_NAMED_TEXT];
  if (prefix === '') return [[FIRST_NAMED_TEXT, LAST_CHARACTER], unnamedRange];
  const prefixEnd = prefix + LAST_CHARACTER;
  return [
    [prefix, prefixEnd],
    [FIRST_NAMED_TEXT, prefix],
    [prefixEnd, LAST_CHARACTER],
    unnamedRange,
  ];
}

function escapeGlob(text: string): string {
  return text.replace(/[*?[]/g, '[$&]');
}

/** Lets a query use the domain's lookups. The transaction is never committed. */
function createReadTransaction({ store, orgId }: QueryContext): DocumentTransaction {
  return new DocumentTransaction(store, orgId, Date.now());
}
