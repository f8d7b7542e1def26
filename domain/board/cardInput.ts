import { z } from 'zod';
import { LONG_TEXT_MAX_LENGTH, TITLE_MAX_LENGTH } from '@/domain/fields';
import { MAX_MONEY_CENTS } from '@/domain/money';

export const leadSourceSchema = z.enum([
  'call',
  'text',
  'website',
  'referral',
  'assistant',
  'other',
]);

export type LeadSource = z.output<typeof leadSourceSchema>;

export const cardTitleSchema = z.string().trim().min(1).max(TITLE_MAX_LENGTH);
export const cardDescriptionSchema = z.string().trim().max(LONG_TEXT_MAX_LENGTH);
export const cardValueSchema = z.int().min(0).max(MAX_MONEY_CENTS);
