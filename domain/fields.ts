import { isValidPhoneNumber } from 'libphonenumber-js';
import { z } from 'zod';

export const NAME_MAX_LENGTH = 120;
export const TITLE_MAX_LENGTH = 200;
export const ADDRESS_MAX_LENGTH = 300;
export const LONG_TEXT_MAX_LENGTH = 4000;

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w+-]{0,399}$/);

/** UTC milliseconds since the epoch. */
export const instantSchema = z.int().min(0).max(Date.UTC(3000, 0));

/** A calendar day as `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

export const nameSchema = z.string().trim().min(1).max(NAME_MAX_LENGTH);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const phoneNumberSchema = z.e164().refine((number) => isValidPhoneNumber(number));

/** A field that is stored as `null` when it has no value. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
