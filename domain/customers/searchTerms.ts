import { getVisibleText, isPhoneNumberFragment } from '@/domain/phone';
import { normalizeSearchText } from '@/domain/search';

const SEARCH_TEXT_MAX_LENGTH = 200;

/** Up to this many digits can be a house number such as "112-16", which is matched as typed too. */
const HOUSE_NUMBER_MAX_DIGIT_COUNT = 6;

/**
 * "3035550142", "+44 20 7946 0958" and "(303) 555-0142" are matched by their digits alone. Any other
 * format, such as a date or a serial number, is matched as typed too, which is slower.
 */
const PHONE_NUMBER_PATTERNS = [
  /^\d+$/,
  /^\+[\d ().-]+\d\d$/,
  /^(1[ .-]?)?(\(?\d{3}\)?[ .-]?)?\d{3}[ .-]?\d{2,4}$/,
];

/** Splits typed text into terms, each a list of spellings. A customer must match every term. */
export function parseCustomerSearchTerms(text: string): string[][] {
  const normalizedText = normalizeSearchText(getVisibleText(text)).slice(0, SEARCH_TEXT_MAX_LENGTH);
  const words = isPhoneNumberFragment(normalizedText)
    ? [normalizedText]
    : normalizedText.split(/[\s,]+/);
  return words.filter(Boolean).map(listSpellings);
}

function listSpellings(word: string): string[] {
  const digits = isPhoneNumberFragment(word) ? getSignificantDigits(word) : '';
  const isPhoneNumber =
    digits.length > HOUSE_NUMBER_MAX_DIGIT_COUNT &&
    PHONE_NUMBER_PATTERNS.some((pattern) => pattern.test(word));
  if (isPhoneNumber) return [digits];
  const spellings = digits
    ? [word, digits]
    : [word.replaceAll('’', "'"), word.replaceAll("'", '’')];
  return [...new Set(spellings)];
}

/** A stored E.164 number has no trunk prefix, but a number's last four digits can start with 0. */
function getSignificantDigits(text: string): string {
  return text.replace(/\D/g, '').replace(/^0+(?=\d{4})/, '');
}
