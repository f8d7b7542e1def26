import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { normalizeSearchText } from '@/domain/search';
import type { AddressMatch } from '@/domain/visits/locations';

export const CITY_CENTRE: AddressMatch = { address: 'Austin, TX', lat: 30.2672, lng: -97.7431 };

const ADDRESSES: AddressMatch[] = [
  ...Object.values(SAMPLE_CUSTOMERS),
  { address: '310 Juniper Ridge Dr, Austin, TX', lat: 30.3012, lng: -97.7251 },
  { address: '3120 Juniper Hollow, Austin, TX', lat: 30.2411, lng: -97.7822 },
  { address: '1400 Limestone Way, Austin, TX', lat: 30.2809, lng: -97.7561 },
  { address: '88 Heron Cove, Austin, TX', lat: 30.2302, lng: -97.7194 },
  { address: '100 Main St, Austin, TX', lat: 30.2655, lng: -97.7402 },
];

/** Returns the addresses in which each word of `text` starts a word. */
export function findAddresses(text: string): AddressMatch[] {
  const queryWords = splitWords(text);
  return ADDRESSES.filter(({ address }) =>
    queryWords.every((queryWord) => splitWords(address).some((word) => word.startsWith(queryWord))),
  );
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s,.]+/)
    .filter(Boolean);
}
