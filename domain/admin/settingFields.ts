import { z } from 'zod';
import { openingPeriodSchema, type OpeningPeriod } from '@/domain/collections/lines';
import { roleSchema } from '@/domain/collections/organisation';
import { NAME_MAX_LENGTH, idSchema } from '@/domain/fields';
import { createRequiredTextField, createTextField, emailField } from '@/domain/formFields';

// Each schema validates both the form and the request.

const LABEL_MAX_LENGTH = 40;
const DESCRIPTION_MAX_LENGTH = 2000;
const CALLER_MESSAGE_MAX_LENGTH = 480;
const MAX_ID_COUNT = 2000;

export const nameField = createRequiredTextField(NAME_MAX_LENGTH);

/** The name of a line, board or stage. */
export const labelField = createRequiredTextField(LABEL_MAX_LENGTH);

export const businessDescriptionField = createTextField(DESCRIPTION_MAX_LENGTH);

/** A voicemail greeting or missed-call text. Yields null when blank. */
export const callerMessageField = createTextField(CALLER_MESSAGE_MAX_LENGTH).transform(
  (text) => text || null,
);

export const idListSchema = z.array(idSchema).max(MAX_ID_COUNT);

export const invitationSchema = z.object({
  name: nameField,
  email: emailField.pipe(z.string('required')),
  role: roleSchema,
  line_ids: idListSchema,
});

export function isValidPeriod({ open_minute, close_minute }: OpeningPeriod): boolean {
  return open_minute < close_minute;
}

export const businessHoursSchema = z
  .array(openingPeriodSchema.refine(isValidPeriod, 'close_minute must be after open_minute'))
  .refine(
    (periods) => new Set(periods.map(({ weekday }) => weekday)).size === periods.length,
    'Each weekday can have one period',
  );
