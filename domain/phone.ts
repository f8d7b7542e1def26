import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form of the number in `text`, or null if it is not valid in `region`. */
export function normalizePhoneNumber(text: string, region: string): string | null {
  // Numbers copied from a contacts app carry invisible direction marks and typographic spaces.
  const visibleText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^tel:/i, '');
  const number = parsePhoneNumberFromString(visibleText, {
    defaultCountry: isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
  return number?.isValid() ? number.number : null;
}

/** Formats `number` as people in `region` write it. Short codes and sender names are unchanged. */
export function formatPhoneNumber(number: string, region: string): string {
  const parsedNumber = parsePhoneNumberFromString(number);
  if (!parsedNumber) return number;
  return parsedNumber.country === region
    ? parsedNumber.formatNational()
    : parsedNumber.formatInternational();
}
