import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

const PHONE_TEXT_MAX_LENGTH = 100;

/** What is copied along with a number: "Cell:" or "tel:", quotes, a final period, "(home)". */
const PREFIX_PATTERN = /^[\s"'“‘<]*(?:[a-z][a-z #.]*:\/*\s*)?/i;
const SUFFIX_PATTERN = /(?:\s*\([a-z ]+\))?[\s"'”’>.,;]*$/i;

/**
 * Returns the E.164 form of the number in `text`, or null if it is not valid in `region`.
 * E.164 has no extension, so one that is typed is dropped.
 */
export function normalizePhoneNumber(text: string, region: string): string | null {
  const visibleText = getVisibleText(text);
  if (visibleText.length > PHONE_TEXT_MAX_LENGTH) return null;
  const numberText = visibleText
    .replace(PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .replace(/^\(\+/, '+(');
  const number = parsePhoneNumberFromString(numberText, {
    defaultCountry: isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
  return number?.isValid() ? number.number : null;
}

/** True if `text` has only the digits and punctuation with which numbers are written. */
export function isPhoneNumberFragment(text: string): boolean {
  return /^[\d ()+./\u2010-\u2015-]+$/.test(getVisibleText(text));
}

/** Removes the direction marks and typographic spaces that text copied from a contacts app has. */
export function getVisibleText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Formats `number` as people in `region` write it. Short codes and sender names are unchanged. */
export function formatPhoneNumber(number: string, region: string): string {
  const parsedNumber = parsePhoneNumberFromString(number);
  if (!parsedNumber) return number;
  return parsedNumber.country === region
    ? parsedNumber.formatNational()
    : parsedNumber.formatInternational();
}
