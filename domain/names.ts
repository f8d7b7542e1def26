import type { Customer } from './documents';
import { formatPhoneNumber } from './phone';

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Returns the customer's name, or their formatted number while they have none. */
export function getCustomerName(
  customer: Pick<Customer, 'name' | 'phone'>,
  region: string,
): string {
  return customer.name || formatPhoneNumber(customer.phone ?? '', region);
}
