import { z } from 'zod';
import type { CustomerDetails } from '@/domain/customers/customerDetails';
import {
  CUSTOMER_LIST_MAX_LENGTH,
  SITE_NOTES_MAX_LENGTH,
  customerNameSchema,
  siteInputSchema,
} from '@/domain/customers/customerInput';
import {
  ADDRESS_MAX_LENGTH,
  NAME_MAX_LENGTH,
  emailSchema,
  phoneNumberSchema,
} from '@/domain/fields';
import { normalizeSearchText } from '@/domain/search';

/** An alias can be an e-mail address. */
const ALIAS_MAX_LENGTH = 254;

export const importedCustomerSchema = z
  .object({
    name: customerNameSchema,
    phone: phoneNumberSchema.nullable(),
    email: emailSchema.nullable(),
    address: siteInputSchema.shape.address.nullable(),
    site_notes: siteInputSchema.shape.site_notes,
    additional_phones: z.array(phoneNumberSchema).max(CUSTOMER_LIST_MAX_LENGTH).default([]),
    additional_addresses: z.array(siteInputSchema).max(CUSTOMER_LIST_MAX_LENGTH).default([]),
    aliases: z.array(z.string().max(ALIAS_MAX_LENGTH)).max(CUSTOMER_LIST_MAX_LENGTH).default([]),
  })
  .refine(({ name, phone }) => name !== '' || phone !== null, 'name and phone are both empty');

export type ImportedCustomer = z.input<typeof importedCustomerSchema>;

/** Leaves out the optional fields that are empty, as they are for most customers. */
export function createImportedCustomer({
  name,
  email,
  phones,
  sites,
  aliases,
}: CustomerDetails): ImportedCustomer {
  const [site] = sites;
  const customer: ImportedCustomer = {
    name,
    phone: phones[0] ?? null,
    email,
    address: site?.address ?? null,
  };
  if (site?.site_notes) customer.site_notes = site.site_notes;
  if (phones.length > 1) customer.additional_phones = phones.slice(1);
  if (sites.length > 1) customer.additional_addresses = sites.slice(1);
  if (aliases.length > 0) customer.aliases = aliases;
  return customer;
}

/** Checks the size limits of `importedCustomerSchema` without validating each number again. */
export function exceedsSizeLimit({ name, phones, sites, aliases }: CustomerDetails): boolean {
  return (
    Math.max(phones.length, sites.length, aliases.length) > CUSTOMER_LIST_MAX_LENGTH ||
    name.length > NAME_MAX_LENGTH ||
    aliases.some((alias) => alias.length > ALIAS_MAX_LENGTH) ||
    sites.some((site) => site.address.length > ADDRESS_MAX_LENGTH) ||
    sites.some((site) => site.site_notes.length > SITE_NOTES_MAX_LENGTH)
  );
}

/** Customers without a number are the same if they have the same key. */
export function getNumberlessKey({
  name,
  email,
  address,
}: Pick<ImportedCustomer, 'name' | 'email' | 'address'>): string {
  return normalizeSearchText(JSON.stringify([name, email, address]));
}
