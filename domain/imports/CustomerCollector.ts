import { getCustomerFields, type CustomerDetails } from '@/domain/customers/customerDetails';
import { hasSite } from './csvAddresses';
import type { ImportIssue } from './importIssues';
import { exceedsSizeLimit, getNumberlessKey } from './importedCustomer';
import type { CustomerRow } from './readCustomerRow';

interface CollectedCustomer {
  rowNumber: number;
  details: CustomerDetails;
}

/** Gathers a file's rows into customers, so that each number belongs to one of them. */
export class CustomerCollector {
  readonly customers: CollectedCustomer[] = [];
  readonly issues: ImportIssue[] = [];
  /** By each of their numbers, or else by `getNumberlessKey`. */
  private readonly customersByIdentity = new Map<string, CollectedCustomer>();
  private readonly customersByClientKey = new Map<string | null, CollectedCustomer>();

  addRow(rowNumber: number, row: CustomerRow): void {
    const issues = row.skipIssue ? [row.skipIssue] : this.collectCustomer(rowNumber, row);
    for (const issue of issues)
      this.issues.push({ ...issue, rowNumber, customerName: row.details.name });
  }

  private collectCustomer(
    rowNumber: number,
    { details, clientKey, droppedValueIssues }: CustomerRow,
  ): ImportIssue[] {
    if (exceedsSizeLimit(details)) return [{ code: 'too_long' }];
    const client = this.customersByClientKey.get(clientKey);
    if (client) return addPropertySites(client, details);

    const identity = details.phones[0] ?? getNumberlessKey(getCustomerFields(details));
    const original = this.customersByIdentity.get(identity);
    if (original) return [{ code: 'duplicate_row', value: String(original.rowNumber) }];

    const usedNumbers = details.phones.filter((number) => this.customersByIdentity.has(number));
    const phones = details.phones.filter((number) => !usedNumbers.includes(number));
    const customer = { rowNumber, details: { ...details, phones } };
    this.customers.push(customer);
    for (const key of [identity, ...phones]) this.customersByIdentity.set(key, customer);
    if (clientKey) this.customersByClientKey.set(clientKey, customer);
    return [
      ...droppedValueIssues,
      ...usedNumbers.map((value) => ({ code: 'phone_in_use' as const, value })),
    ];
  }
}

/** A client's later rows repeat the client's details, and differ only in the address. */
function addPropertySites(client: CollectedCustomer, { sites }: CustomerDetails): ImportIssue[] {
  const knownSites = client.details.sites;
  const newSites = sites.filter((site) => !hasSite(knownSites, site.address));
  const details = { ...client.details, sites: [...knownSites, ...newSites] };
  if (exceedsSizeLimit(details)) return [{ code: 'too_long' }];
  client.details = details;
  return [];
}
