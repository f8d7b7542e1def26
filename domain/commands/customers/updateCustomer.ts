import { z } from 'zod';
import { siteSchema } from '@/domain/collections/customers';
import { defineCommand } from '@/domain/commands/defineCommand';
import { applyAddressChanges, applyDetailsEdit } from '@/domain/customers/combineDetails';
import {
  EMPTY_DETAILS,
  findSite,
  getCustomerDetails,
  type CustomerDetails,
} from '@/domain/customers/customerDetails';
import {
  CUSTOMER_LIST_MAX_LENGTH,
  addressChangeSchema,
  customerNameSchema,
  formatDetailsText,
  siteInputSchema,
  storedNumberSchema,
} from '@/domain/customers/customerInput';
import { findCustomersByNumbers, resolveCustomer } from '@/domain/customers/customerLookup';
import { mergeDuplicates, saveCustomerDetails } from '@/domain/customers/customerWrites';
import { DomainError, parseInput } from '@/domain/errors';
import { emailSchema, idSchema, phoneNumberSchema } from '@/domain/fields';
import { updateVisitAddresses } from '@/domain/visits/visitSite';

const ALIAS_MAX_LENGTH = 254;

const changesSchema = z.object({
  name: customerNameSchema.optional(),
  email: emailSchema.nullable().optional(),
  phones: z.array(storedNumberSchema).max(CUSTOMER_LIST_MAX_LENGTH).optional(),
  sites: z.array(siteInputSchema).max(CUSTOMER_LIST_MAX_LENGTH).optional(),
  aliases: z.array(z.string().max(ALIAS_MAX_LENGTH)).max(CUSTOMER_LIST_MAX_LENGTH).optional(),
});

/** Only compared, never stored, so it accepts whatever a merge has produced. */
const expectedSchema = z.object({
  name: z.string().optional(),
  email: z.string().nullable().optional(),
  phones: z.array(z.string()).optional(),
  sites: z.array(siteSchema).optional(),
  aliases: z.array(z.string()).optional(),
});

/** A number has one customer, so adding another customer's number merges them into this one. */
export const updateCustomer = defineCommand({
  name: 'updateCustomer',
  input: changesSchema.extend({
    customer_id: idSchema,
    /** The values that the user saw. A change without one replaces the current value. */
    expected: expectedSchema.default({}),
    address_changes: z.array(addressChangeSchema).max(CUSTOMER_LIST_MAX_LENGTH).default([]),
  }),
  getUserText: formatDetailsText,
  async run(context, input) {
    const { transaction } = context;
    const customer = await resolveCustomer(transaction, input.customer_id);
    const current = getCustomerDetails(customer);
    const wasRedirected = customer.id !== input.customer_id;
    // After a redirect the user has seen none of `current`, so none of it may be replaced.
    const expected = overrideDetails(wasRedirected ? EMPTY_DETAILS : current, input.expected);
    const edited = overrideDetails(expected, input);
    const addressChanges = input.address_changes.filter(
      ({ previous_address, location }) =>
        findSite(current.sites, previous_address) && findSite(edited.sites, location.address),
    );
    const details = applyDetailsEdit(
      applyAddressChanges(current, addressChanges),
      applyAddressChanges(expected, addressChanges),
      edited,
    );
    if (details.name === '' && details.phones.length === 0) {
      throw new DomainError('name_or_phone_required', 'name and phones are both empty');
    }

    const addedNumbers = parseInput(
      z.array(phoneNumberSchema),
      details.phones.filter((number) => !current.phones.includes(number)),
    );
    const duplicates = await findCustomersByNumbers(transaction, addedNumbers);
    const updated = await saveCustomerDetails(transaction, customer, details);
    await updateVisitAddresses(context, updated, addressChanges);
    await mergeDuplicates(transaction, updated, duplicates);
  },
});

function overrideDetails(
  details: CustomerDetails,
  overrides: Partial<CustomerDetails>,
): CustomerDetails {
  return {
    name: overrides.name ?? details.name,
    email: overrides.email === undefined ? details.email : overrides.email,
    phones: overrides.phones ?? details.phones,
    sites: overrides.sites ?? details.sites,
    aliases: overrides.aliases ?? details.aliases,
  };
}
