import type { Customer, Organisation } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { formatInstant } from '@/domain/time';
import { VISIT_TIME_PATTERN } from '@/domain/visits/visitTime';
import { i18n } from '@/i18n/i18n';

export type CustomerTextKind = 'booked' | 'moved' | 'cancelled';

export function composeGreeting(customer: Customer | null): string {
  return customer?.name
    ? i18n.t('schedule:customerText.greeting', { name: getFirstName(customer.name) })
    : i18n.t('schedule:customerText.greetingNoName');
}

/** The customer's first name, or "the customer" while they have none. */
export function getRecipientName(customer: Customer | null): string {
  return getFirstName(customer?.name ?? '') || i18n.t('schedule:customerText.theCustomer');
}

export function composeCustomerText(
  kind: CustomerTextKind,
  customer: Customer | null,
  start: number,
  organisation: Organisation,
): string {
  return i18n.t(`schedule:customerText.${kind}`, {
    greeting: composeGreeting(customer),
    company: organisation.name,
    time: formatInstant(start, organisation.timezone, VISIT_TIME_PATTERN),
  });
}
