import { ADDRESS_MAX_LENGTH, NAME_MAX_LENGTH } from '@/domain/fields';
import { QUOTE_DESCRIPTION_MAX_LENGTH } from '@/domain/quotes/quoteRequest';
import {
  getFormStatus,
  renderForm,
  renderTextField,
  type FormState,
  type TextField,
} from '@/functions/src/pages/forms';
import { html } from '@/functions/src/pages/html';
import type { Page } from '@/functions/src/pages/sendPage';

const FIELDS: TextField[] = [
  {
    name: 'name',
    label: 'Your name',
    autocomplete: 'name',
    maxLength: NAME_MAX_LENGTH,
    isRequired: true,
  },
  {
    name: 'phone',
    label: 'Phone',
    type: 'tel',
    autocomplete: 'tel',
    maxLength: 40,
    isRequired: true,
  },
  {
    name: 'email',
    label: 'Email (optional)',
    type: 'email',
    autocomplete: 'email',
    maxLength: 254,
  },
  {
    name: 'address',
    label: 'Address of the job (optional)',
    autocomplete: 'street-address',
    maxLength: ADDRESS_MAX_LENGTH,
  },
  {
    name: 'description',
    label: 'What do you need?',
    type: 'multiline',
    placeholder: 'Describe the job, and when you’d like it done.',
    maxLength: QUOTE_DESCRIPTION_MAX_LENGTH,
    isRequired: true,
  },
];

export const UNAVAILABLE_FORM_PAGE: Page = {
  status: 404,
  companyName: null,
  symbol: 'warning',
  title: 'This form isn’t available',
  message: 'Please call or text the company instead.',
};

export function createQuoteFormPage(companyName: string, form: FormState): Page {
  const fields = FIELDS.map((field) => renderTextField(form, field));
  return {
    status: getFormStatus(form),
    companyName,
    title: 'Request a quote',
    message: 'Tell us about the job and we’ll be in touch.',
    content: html`${renderForm(form, fields, 'Send request')}
      <p class="hint">
        By sending this, you agree that ${companyName} may call or text you about your request.
        Message and data rates may apply. Reply STOP to opt out.
      </p>`,
  };
}

export function createQuoteSavedPage(companyName: string, formattedNumber: string): Page {
  return {
    companyName,
    symbol: 'success',
    title: 'Request sent',
    message: `Thank you! We’ll call or text you at ${formattedNumber}.`,
  };
}
