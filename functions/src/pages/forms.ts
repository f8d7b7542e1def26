import type { Request } from 'express';
import type { z } from 'zod';
import { html, type Html } from './html';

const ERROR_TEXTS: Record<string, string> = {
  required: 'Fill this in to continue.',
  too_long: 'This is too long. Shorten it to continue.',
  invalid_phone: 'Enter a full phone number, with the area code.',
  invalid_email: 'Enter a full email address, like name@example.com.',
  rating_required: 'Choose from one to five stars.',
};

/** What was typed and what is wrong with it, so that a refused form loses nothing. */
export interface FormState {
  values: Record<string, string>;
  /** Error codes by field name. */
  errorCodes: Record<string, string>;
  isRateLimited?: boolean;
}

export const EMPTY_FORM: FormState = { values: {}, errorCodes: {} };

export interface TextField {
  name: string;
  label: string;
  maxLength: number;
  type?: 'text' | 'tel' | 'email' | 'multiline';
  autocomplete?: string;
  placeholder?: string;
  isRequired?: boolean;
}

/** `data` is undefined if any field is invalid. A field that is not text is read as blank. */
export function parseForm<Schema extends z.ZodObject>(
  schema: Schema,
  request: Request,
): { form: FormState; data: z.output<Schema> | undefined } {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map((name) => {
      const value: unknown = request.body?.[name];
      // A browser counts a line break as one character, and submits it as two.
      return [name, typeof value === 'string' ? value.replaceAll('\r\n', '\n') : ''];
    }),
  );
  const { data, error } = schema.safeParse(values);
  const errorEntries = (error?.issues ?? []).map((issue) => [issue.path[0], issue.message]);
  return { data, form: { values, errorCodes: Object.fromEntries(errorEntries) } };
}

export function getFormStatus(form: FormState): number {
  if (form.isRateLimited) return 429;
  return Object.keys(form.errorCodes).length > 0 ? 422 : 200;
}

/** The form has no `action`, so it posts to the page's own address under any path prefix. */
export function renderForm(form: FormState, fields: Html[], submitLabel: string): Html {
  const rateLimitAlert = html`<p class="alert" role="alert">
    This wasn’t sent, because there have been too many tries. Try again in an hour.
  </p>`;
  return html`<form method="post">
    ${form.isRateLimited && rateLimitAlert} ${fields}
    <button class="button">${submitLabel}</button>
  </form>`;
}

export function renderTextField(form: FormState, field: TextField): Html {
  const { name, label, maxLength, type = 'text', autocomplete = 'off', placeholder } = field;
  const value = form.values[name];
  const attributes = html`id="${name}" name="${name}" maxlength="${maxLength}"
  autocomplete="${autocomplete}" placeholder="${placeholder}" aria-describedby="${name}-error"
  aria-invalid="${String(name in form.errorCodes)}" ${field.isRequired && 'required'}`;
  const control =
    type === 'multiline'
      ? html`<textarea rows="4" ${attributes}>${value}</textarea>`
      : html`<input type="${type}" value="${value}" ${attributes} />`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${control} ${renderFieldError(form, name)}
  </div>`;
}

export function renderFieldError(form: FormState, name: string): Html {
  const errorText = ERROR_TEXTS[form.errorCodes[name] ?? ''];
  return html`<p class="error" id="${name}-error">${errorText}</p>`;
}
