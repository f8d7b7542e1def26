import type { Customer } from '@/domain/documents';
import { formatPhoneNumber } from '@/domain/phone';

const WITHHELD_CALLER_NAME = 'No caller ID';

/** ANONYMOUS, RESTRICTED, UNAVAILABLE, UNKNOWN and BLOCKED, as carriers spell them on a keypad. */
const WITHHELD_NUMBERS = ['+266696687', '+7378742833', '+86282452253', '+8656696', '+2562533'];

/** Returns the E.164 number in a webhook's `From`, or null if the caller withheld it. */
export function parseCallerNumber(from: string): string | null {
  if (WITHHELD_NUMBERS.includes(from)) return null;
  // Only the format is checked: a newly assigned range is real before the library's metadata lists it.
  return /^\+[1-9]\d{6,14}$/.test(from) ? from : null;
}

/** The name on the native call screen, in notifications and in the call history. */
export function getCallerName(
  number: string | null,
  customer: Pick<Customer, 'name'> | null | undefined,
  region: string,
): string {
  if (customer?.name) return customer.name;
  return number ? formatPhoneNumber(number, region) : WITHHELD_CALLER_NAME;
}
