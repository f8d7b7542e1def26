import { getVisibleText, isPhoneNumberFragment } from '@/domain/phone';
import { normalizeSearchText } from '@/domain/search';

const MAX_TERM_COUNT = 12;

/** Splits typed text into terms, each a list of spellings. A customer must match every term. */
export function parseCustomerSearchTerms(text: string): string[][] {
  const normalizedText = normalizeSearchText(getVisibleText(text));
  const words = isPhoneNumberFragment(normalizedText)
    ? [normalizedText]
    : normalizedText.split(/[\s,]+/);
  return words.filter(Boolean).slice(0, MAX_TERM_COUNT).map(listSpellings);
}

function listSpellings(word: string): string[] {
  const spellings = isPhoneNumberFragment(word)
    ? [word, getSignificantDigits(word)]
    : [word.replaceAll('’', "'"), word.replaceAll("'", '’')];
  return [...new Set(spellings)];
}

/** A stored E.164 number has no trunk prefix, but a number's last four digits can start with 0. */
function getSignificantDigits(text: string): string {
  return text.replace(/\D/g, '').replace(/^0+(?=\d{4})/, '');
}
