import { z } from 'zod';
import { ADDRESS_MAX_LENGTH, TITLE_MAX_LENGTH } from '@/domain/fields';
import { createTextField } from '@/domain/formFields';
import { locationSchema } from './locations';

const CANCEL_REASON_MAX_LENGTH = 500;

export const visitTitleField = createTextField(TITLE_MAX_LENGTH);

export const cancelReasonField = createTextField(CANCEL_REASON_MAX_LENGTH).min(
  1,
  'cancel_reason_required',
);

export const cancelFormSchema = z.object({ reason: cancelReasonField });

export const visitFormSchema = z.object({
  customerId: z.string().min(1, 'visit_customer_required'),
  title: visitTitleField,
  location: z.object({
    address: createTextField(ADDRESS_MAX_LENGTH).min(1, 'visit_address_required'),
    lat: locationSchema.shape.lat.unwrap(),
    lng: locationSchema.shape.lng.unwrap(),
  }),
});

export type VisitFormValues = z.output<typeof visitFormSchema>;
