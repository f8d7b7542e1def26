import { z } from 'zod';
import { ADDRESS_MAX_LENGTH, NAME_MAX_LENGTH, allowNull } from '@/domain/fields';
import { locationSchema } from '@/domain/visits/locations';
import type { CustomerDetails } from './customerDetails';

export const SITE_NOTES_MAX_LENGTH = 4000;

/** The most numbers, addresses or aliases in one command. */
export const CUSTOMER_LIST_MAX_LENGTH = 100;

export const customerNameSchema = z.string().trim().max(NAME_MAX_LENGTH);

/** An E.164 number, or the short code or sender name from which a text arrived. */
export const storedNumberSchema = z.string().min(1).max(64);

export const siteInputSchema = z.object({
  address: z.string().trim().min(1).max(ADDRESS_MAX_LENGTH),
  lat: allowNull(z.number().min(-90).max(90)),
  lng: allowNull(z.number().min(-180).max(180)),
  site_notes: z.string().trim().max(SITE_NOTES_MAX_LENGTH).default(''),
});

/** A site whose address the user edited, as opposed to one site removed and another added. */
export const addressChangeSchema = z.object({
  previous_address: z.string(),
  location: locationSchema,
});

export type AddressChange = z.output<typeof addressChangeSchema>;

/** Returns every typed value, one per line. */
export function formatDetailsText(details: Partial<CustomerDetails>): string {
  const { name, phones = [], email, sites = [] } = details;
  const siteLines = sites.flatMap((site) => [site.address, site.site_notes]);
  return [name, ...phones, email, ...siteLines].filter(Boolean).join('\n');
}
