import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { getCustomerDetails, listCustomerNumbers } from '@/domain/customers/customerDetails';
import {
  CUSTOMER_LIST_MAX_LENGTH,
  customerNameSchema,
  formatDetailsText,
  siteInputSchema,
} from '@/domain/customers/customerInput';
import { findCustomersByNumbers } from '@/domain/customers/customerLookup';
import { insertCustomer, mergeDuplicates } from '@/domain/customers/customerWrites';
import { allowNull, emailSchema, idSchema, phoneNumberSchema } from '@/domain/fields';

/** If one of the numbers already has a customer, `customer_id` becomes a redirect to them. */
export const createCustomer = defineCommand({
  name: 'createCustomer',
  input: siteInputSchema
    .extend({
      customer_id: idSchema,
      name: customerNameSchema,
      phone: allowNull(phoneNumberSchema),
      additional_phones: z.array(phoneNumberSchema).max(CUSTOMER_LIST_MAX_LENGTH).default([]),
      email: allowNull(emailSchema),
      address: allowNull(siteInputSchema.shape.address),
      additional_addresses: z.array(siteInputSchema).max(CUSTOMER_LIST_MAX_LENGTH).default([]),
    })
    .refine((input) => input.name !== '' || input.phone !== null, 'name and phone are both empty'),
  getUserText: (input) => formatDetailsText(getCustomerDetails({ ...input, aliases: [] })),
  async run({ transaction }, { customer_id, ...fields }) {
    const [target, ...duplicates] = await findCustomersByNumbers(
      transaction,
      listCustomerNumbers(fields),
    );
    if (!target) {
      await insertCustomer(transaction, customer_id, fields);
      return;
    }
    const created = await transaction.create('customers', customer_id, fields);
    await mergeDuplicates(transaction, target, [...duplicates, created]);
  },
});
