import { z } from 'zod';
import type { Card } from '@/domain/documents';
import { LONG_TEXT_MAX_LENGTH, NAME_MAX_LENGTH, TITLE_MAX_LENGTH } from '@/domain/fields';
import {
  createParsedField,
  createPhoneField,
  createRequiredTextField,
  createTextField,
  emailField,
} from '@/domain/formFields';
import { formatMoneyInput, parseMoneyCents } from '@/domain/money';
import { leadSourceSchema } from './cardInput';

const cardFieldsSchema = z.object({
  source: leadSourceSchema.nullable(),
  description: createTextField(LONG_TEXT_MAX_LENGTH),
  value_cents: createParsedField(parseMoneyCents, 'invalid_money'),
});

export const editCardFormSchema = cardFieldsSchema.extend({
  title: createRequiredTextField(TITLE_MAX_LENGTH),
  customer_id: z.string().nullable(),
  owner_id: z.string(),
});

export type CardFieldValues = z.input<typeof cardFieldsSchema>;
export type EditCardFormValues = z.input<typeof editCardFormSchema>;
export type LeadFormValues = CardFieldValues & { name: string; phone: string; email: string };
type ParsedLead = z.output<typeof cardFieldsSchema> & {
  name: string;
  phone: string | null;
  email: string | null;
};

export function createLeadFormSchema(region: string): z.ZodType<ParsedLead, LeadFormValues> {
  return cardFieldsSchema.extend({
    name: createRequiredTextField(NAME_MAX_LENGTH),
    phone: createPhoneField(region),
    email: emailField,
  });
}

export function getEditCardFormValues(card: Card): EditCardFormValues {
  return {
    title: card.title,
    customer_id: card.customer_id,
    owner_id: card.owner_id,
    source: leadSourceSchema.safeParse(card.source).data ?? null,
    description: card.description,
    value_cents: card.value_cents === null ? '' : formatMoneyInput(card.value_cents),
  };
}
