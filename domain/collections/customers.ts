import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

export const siteSchema = z.object({
  address: z.string(),
  lat: allowNull(z.number()),
  lng: allowNull(z.number()),
  site_notes: z.string().default(''),
});

export type Site = z.output<typeof siteSchema>;

export const customers = defineCollection({
  scope: 'organisation',
  fields: z.object({
    /** Empty until someone names a customer who was created by a text or call. */
    name: z.string(),
    phone: allowNull(z.string()),
    additional_phones: z.array(z.string()).default([]),
    email: allowNull(z.string()),
    address: allowNull(z.string()),
    lat: allowNull(z.number()),
    lng: allowNull(z.number()),
    site_notes: z.string().default(''),
    additional_addresses: z.array(siteSchema).default([]),
    /** Other names and e-mail addresses, kept from a merge or from a concurrent entry. */
    aliases: z.array(z.string()).default([]),
    /** Set on a merged duplicate, which lists hide and references resolve through. */
    merged_into_id: allowNull(idSchema),
  }),
  hasSearchIndex: true,
  // The name comes first because the customer list is ordered by `search_text`.
  getSearchValues: (customer) =>
    customer.merged_into_id
      ? []
      : [
          customer.name,
          customer.phone,
          ...customer.additional_phones,
          customer.email,
          customer.address,
          ...customer.additional_addresses.map((site) => site.address),
          ...customer.aliases,
        ],
});

/** One document per organisation and number, so consent and blocking survive edits and merges. */
export const phoneContacts = defineCollection({
  scope: 'organisation',
  fields: z.object({
    number: z.string(),
    customer_id: allowNull(idSchema),
    opted_out: z.boolean().default(false),
    blocked: z.boolean().default(false),
    missed_call_text_at: allowNull(instantSchema),
  }),
  indexes: [['blocked']],
});

/** Encodes a number, short code or alphanumeric sender for use inside a document id. */
export function encodeNumberForId(number: string): string {
  return number.replace(/[^A-Za-z0-9+]/g, (character) => `-${character.charCodeAt(0)}-`);
}

export function getPhoneContactId(orgId: string, number: string): string {
  return `${orgId}_${encodeNumberForId(number)}`;
}
