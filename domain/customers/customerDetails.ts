import type { Site } from '@/domain/collections/customers';
import type { FieldsOf } from '@/domain/documents';
import { normalizeSearchText } from '@/domain/search';

type CustomerFields = Omit<FieldsOf<'customers'>, 'merged_into_id'>;

/** A customer's content with numbers and addresses as lists. The first of each is the primary one. */
export interface CustomerDetails {
  name: string;
  email: string | null;
  phones: string[];
  sites: Site[];
  aliases: string[];
}

export const EMPTY_DETAILS: CustomerDetails = {
  name: '',
  email: null,
  phones: [],
  sites: [],
  aliases: [],
};

export function listCustomerNumbers(
  customer: Pick<CustomerFields, 'phone' | 'additional_phones'>,
): string[] {
  return [customer.phone, ...customer.additional_phones].filter((number) => number !== null);
}

export function listCustomerSites(customer: CustomerFields): Site[] {
  const { address, lat, lng, site_notes, additional_addresses } = customer;
  return address
    ? [{ address, lat, lng, site_notes }, ...additional_addresses]
    : additional_addresses;
}

export function findSite(sites: Site[], address: string): Site | undefined {
  return sites.find((site) => isSameText(site.address, address));
}

/** Compares without regard to letter case, accents, spacing, commas and a word's final period. */
export function isSameText(left: string, right: string): boolean {
  return getComparisonKey(left) === getComparisonKey(right);
}

function getComparisonKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/,|\.(?!\w)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getCustomerDetails(customer: CustomerFields): CustomerDetails {
  return {
    name: customer.name,
    email: customer.email,
    phones: listCustomerNumbers(customer),
    sites: listCustomerSites(customer),
    aliases: customer.aliases,
  };
}

export function getCustomerFields({ phones, sites, ...fields }: CustomerDetails): CustomerFields {
  const [phone = null, ...additionalPhones] = phones;
  const [site, ...additionalSites] = sites;
  return {
    ...fields,
    ...(site ?? { address: null, lat: null, lng: null, site_notes: '' }),
    phone,
    additional_phones: additionalPhones,
    additional_addresses: additionalSites,
  };
}
