import { z } from 'zod';
import { daySchema, idSchema } from '@/domain/fields';
import { createRequiredTextField } from '@/domain/formFields';

export const TODO_MAX_LENGTH = 500;

/** The fields that a to-do's owner enters. The form and the commands share it. */
export const todoFormSchema = z.object({
  text: createRequiredTextField(TODO_MAX_LENGTH),
  assignee_id: idSchema,
  due: daySchema.nullable(),
  customer_id: idSchema.nullable(),
});

export type TodoFormValues = z.output<typeof todoFormSchema>;
