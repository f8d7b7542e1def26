import { AsYouType, isSupportedCountry, parseIncompletePhoneNumber } from 'libphonenumber-js';
import { formatPhoneNumber, isPhoneNumberFragment, normalizePhoneNumber } from '@/domain/phone';

export const DIAL_INPUT_MAX_LENGTH = 20;

/** Returns the keys that dial the number in pasted `text`, or null if it holds none. */
export function parsePastedNumber(text: string, region: string): string | null {
  const number = normalizePhoneNumber(text, region);
  if (number) return parseIncompletePhoneNumber(formatPhoneNumber(number, region));
  if (text.length > DIAL_INPUT_MAX_LENGTH || !isPhoneNumberFragment(text)) return null;
  return parseIncompletePhoneNumber(text) || null;
}

/** Formats a partly typed number, as in "(512) 555-01". */
export function formatDialInput(keys: string, region: string): string {
  // The formatter would hide * and #, and would show 911 as an area code.
  if (!/^\+?\d{4,}$/.test(keys)) return keys;
  return new AsYouType(isSupportedCountry(region) ? region : undefined).input(keys);
}
