import { z } from 'zod';
import { emailSchema } from './fields';
import { normalizePhoneNumber } from './phone';

// Schemas for typed text. Each message is an error code, which `translateErrorCode` turns into text.

export function createTextField(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'too_long');
}

export function createRequiredTextField(maxLength: number): z.ZodString {
  return createTextField(maxLength).min(1, 'required');
}

/** Yields the E.164 number, or null when the field is blank. */
export function createPhoneField(region: string): z.ZodType<string | null, string> {
  return createParsedField((text) => normalizePhoneNumber(text, region), 'invalid_phone');
}

/** Yields the lowercase address, or null when the field is blank. */
export const emailField = createParsedField(
  (text) => emailSchema.safeParse(text).data ?? null,
  'invalid_email',
);

/** Yields null for blank text, and fails with `errorCode` when `parseText` returns null. */
export function createParsedField<Value>(
  parseText: (text: string) => Value | null,
  errorCode: string,
): z.ZodType<Value | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseText(text);
    if (value === null) context.addIssue({ code: 'custom', message: errorCode });
    return value;
  });
}
