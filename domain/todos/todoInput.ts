import { createRequiredTextField } from '@/domain/formFields';

export const TODO_MAX_LENGTH = 500;

export const todoTextSchema = createRequiredTextField(TODO_MAX_LENGTH);
