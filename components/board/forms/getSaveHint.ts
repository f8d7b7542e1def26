import { i18n } from '@/i18n/i18n';

/** In the order in which the forms show them. */
const FIELD_NAMES = ['name', 'title', 'phone', 'email', 'description', 'value_cents'] as const;

/** Names the first invalid field, which may be scrolled out of view. */
export function getSaveHint(
  errors: Partial<Record<(typeof FIELD_NAMES)[number], unknown>>,
): string | undefined {
  const fieldName = FIELD_NAMES.find((name) => errors[name]);
  return fieldName && i18n.t(`board:form.fix.${fieldName}`);
}
