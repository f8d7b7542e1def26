import { z } from 'zod';
import type { Site } from '@/domain/collections/customers';
import { ADDRESS_MAX_LENGTH, NAME_MAX_LENGTH } from '@/domain/fields';
import {
  createParsedField,
  createPhoneField,
  createTextField,
  emailField,
} from '@/domain/formFields';
import { isPhoneNumberFragment, formatPhoneNumber, normalizePhoneNumber } from '@/domain/phone';
import { combineDetails } from './combineDetails';
import { EMPTY_DETAILS, type CustomerDetails } from './customerDetails';
import { SITE_NOTES_MAX_LENGTH, type AddressChange } from './customerInput';

export type QuickCustomerValues = { name: string; phone: string };

type SiteFormValues = {
  location: Omit<Site, 'site_notes'>;
  site_notes: string;
  /** The address when the form opened. Null for a site that was added in the form. */
  previous_address: string | null;
};

export type CustomerFormValues = {
  name: string;
  email: string;
  phones: { number: string }[];
  sites: SiteFormValues[];
  aliases: string[];
};

export const BLANK_PHONE = { number: '' };
export const BLANK_SITE: SiteFormValues = {
  location: { address: '', lat: null, lng: null },
  site_notes: '',
  previous_address: null,
};

const MISSING_IDENTITY_ISSUE = { path: ['name'], message: 'name_or_phone_required' };

const siteField = z
  .object({
    location: z
      .object({
        address: z.string().trim(),
        lat: z.number().nullable(),
        lng: z.number().nullable(),
      })
      .refine(({ address }) => address.length <= ADDRESS_MAX_LENGTH, 'too_long'),
    site_notes: createTextField(SITE_NOTES_MAX_LENGTH),
    previous_address: z.string().nullable(),
  })
  .refine(({ location, site_notes }) => location.address !== '' || site_notes === '', {
    path: ['location'],
    message: 'site_notes_need_address',
  })
  .transform(({ location, site_notes }) => ({ ...location, site_notes }));

/** Assigns the text of a search that found nobody to the field that it belongs in. */
export function parseNameOrPhone(text: string): QuickCustomerValues {
  return isPhoneNumberFragment(text) ? { name: '', phone: text } : { name: text, phone: '' };
}

export function createQuickCustomerSchema(
  region: string,
): z.ZodType<{ name: string; phone: string | null }, QuickCustomerValues> {
  return z
    .object({
      name: createTextField(NAME_MAX_LENGTH),
      phone: createPhoneField(region),
    })
    .refine(({ name, phone }) => name !== '' || phone !== null, MISSING_IDENTITY_ISSUE);
}

/** Drops blank and repeated entries. `storedNumbers` stay valid even if they are short codes. */
export function createCustomerFormSchema(
  region: string,
  storedNumbers: string[],
): z.ZodType<CustomerDetails, CustomerFormValues> {
  const numberField = createParsedField(
    (text) =>
      storedNumbers.find((number) => formatPhoneNumber(number, region) === text) ??
      normalizePhoneNumber(text, region),
    'invalid_phone',
  );
  return z
    .object({
      name: createTextField(NAME_MAX_LENGTH),
      email: emailField,
      phones: z.array(z.object({ number: numberField })),
      sites: z.array(siteField),
      aliases: z.array(z.string()),
    })
    .refine(
      ({ name, phones }) => name !== '' || phones.some(({ number }) => number !== null),
      MISSING_IDENTITY_ISSUE,
    )
    .transform((values) =>
      combineDetails(EMPTY_DETAILS, {
        ...values,
        phones: values.phones.flatMap(({ number }) => number ?? []),
        sites: values.sites.filter((site) => site.address !== ''),
      }),
    );
}

export function getCustomerFormValues(
  details: CustomerDetails,
  region: string,
): CustomerFormValues {
  const phones = details.phones.map((number) => ({ number: formatPhoneNumber(number, region) }));
  const sites = details.sites.map(({ site_notes, ...location }) => ({
    location,
    site_notes,
    previous_address: location.address,
  }));
  return {
    name: details.name,
    email: details.email ?? '',
    phones: phones.length > 0 ? phones : [BLANK_PHONE],
    sites: sites.length > 0 ? sites : [BLANK_SITE],
    aliases: details.aliases,
  };
}

/** Returns the addresses that were edited. A cleared address counts as a removed site. */
export function listAddressChanges(sites: SiteFormValues[]): AddressChange[] {
  return sites.flatMap(({ location, previous_address }) => {
    const address = location.address.trim();
    if (previous_address === null || address === '' || address === previous_address) return [];
    return { previous_address, location };
  });
}
