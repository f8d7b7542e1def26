import { z } from 'zod';
import { ADDRESS_MAX_LENGTH, NAME_MAX_LENGTH } from '@/domain/fields';
import {
  createPhoneField,
  createRequiredTextField,
  createTextField,
  emailField,
} from '@/domain/formFields';

/** Leaves room in the card's description for the sender's details. */
export const QUOTE_DESCRIPTION_MAX_LENGTH = 3000;

const textFieldsSchema = z.object({
  name: createRequiredTextField(NAME_MAX_LENGTH),
  email: emailField,
  address: createTextField(ADDRESS_MAX_LENGTH).transform((address) => address || null),
  description: createRequiredTextField(QUOTE_DESCRIPTION_MAX_LENGTH),
});

type QuoteFormSchema = z.ZodObject<
  typeof textFieldsSchema.shape & { phone: z.ZodType<string, string> }
>;

export type QuoteRequest = z.output<QuoteFormSchema>;

export function createQuoteFormSchema(region: string): QuoteFormSchema {
  return textFieldsSchema.extend({ phone: createPhoneField(region).pipe(z.string('required')) });
}
