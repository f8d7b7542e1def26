import type { Site } from '@/domain/collections/customers';
import { findSite } from '@/domain/customers/customerDetails';
import type { AddressColumns, AddressPart } from './csvColumns';

/** Returns the cell at `index`, or '' if the row has no such column. */
export type CellReader = (index: number | undefined) => string;

/** Returns "2214 Larkmoor Ln, Unit 4, Austin, TX 78704"; `address` is '' if the row has none. */
export function readSite(readCell: CellReader, columns: AddressColumns, region: string): Site {
  const readPart = (part: AddressPart): string => readCell(columns[part]);
  const postalCode = restorePostalCode(readPart('postalCode'), region);
  const street = `${readPart('streetNumber')} ${readPart('street')}`.trim();
  const city = readPart('city');
  const parts = [
    street,
    readPart('street2'),
    readPart('suite'),
    readPart('unit'),
    readPart('poBox'),
  ];
  const isFullAddress = postalCode !== '' && street.includes(city) && street.endsWith(postalCode);
  if (!isFullAddress) parts.push(city, `${readPart('region')} ${postalCode}`.trim());
  const address = readPart('formatted') || parts.filter(Boolean).join(', ');
  return { address, lat: null, lng: null, site_notes: readPart('notes') };
}

/** A spreadsheet turns the ZIP code 02134 into 2134 or 2134.0. */
function restorePostalCode(text: string, region: string): string {
  const digits = /^(\d{3,5})(?:\.00?)?$/.exec(text)?.[1];
  return digits && region === 'US' ? digits.padStart(5, '0') : text;
}

export function joinAddressLines(address: string): string {
  const lines = address.split('\n').map((line) => line.trim().replace(/,$/, ''));
  return lines.filter(Boolean).join(', ');
}

/** Most repeated addresses are identical, which is much cheaper to check than `findSite`. */
export function hasSite(sites: Site[], address: string): boolean {
  return sites.some((site) => site.address === address) || !!findSite(sites, address);
}
