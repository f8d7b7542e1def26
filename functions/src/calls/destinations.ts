// Only the full metadata knows a number's type.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { PhoneLine } from '@/domain/documents';
import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Settings } from '@/functions/src/settings';

/** Each value is also an error code. */
type DestinationRestriction = 'invalid_phone' | 'destination_foreign' | 'destination_premium';

/** Returns why an organisation in `country` may not call `number`, or null if it may. */
export function getDestinationRestriction(
  number: string,
  country: string,
  { voice }: Settings,
): DestinationRestriction | null {
  const parsed = parsePhoneNumberFromString(number);
  if (parsed?.number !== number || !parsed.isValid()) return 'invalid_phone';
  // Compares countries, not calling codes: +1 also reaches costly Caribbean numbers.
  const allowedCountries = [country, ...(voice?.allowedCountries ?? [])];
  if (!parsed.country || !allowedCountries.includes(parsed.country)) return 'destination_foreign';
  return parsed.getType() === 'PREMIUM_RATE' && !voice?.allowPremiumRate
    ? 'destination_premium'
    : null;
}

/** Returns the line's fallback number, if a call from `callerNumber` may be forwarded to it. */
export async function findFallbackNumber(
  transaction: DocumentTransaction,
  { fallback_number: number }: PhoneLine,
  callerNumber: string | null,
  settings: Settings,
): Promise<string | null> {
  if (!number) return null;
  const [{ country }, callingLines] = await Promise.all([
    transaction.require('organisations', transaction.orgId),
    callerNumber ? transaction.find('phone_lines', { number: callerNumber }) : [],
  ]);
  // Two lines that are each other's fallback would forward one call without end.
  if (callingLines.length > 0) return null;
  return getDestinationRestriction(number, country, settings) ? null : number;
}
