import { getVisibleText } from './phone';

export const MAX_MONEY_CENTS = 99_999_999_999;

const MONEY_TEXT_MAX_LENGTH = 40;
const CURRENCY = '(?:(?:us|ca?|au?|nz)?\\$|[€£]|usd|cad|aud|nzd|eur|gbp|dollars?|euros?|pounds?)';

/** Captures the number and a "k" after it. A currency on either side and a final period are ignored. */
const AMOUNT_PATTERN = new RegExp(
  `^(?:${CURRENCY} ?){0,2}([\\d.,'’ ]*\\d)( ?k)?(?: ?${CURRENCY}){0,2}\\.?$`,
  'i',
);

/** Each captures the integer part and the fraction digits. The first match is used. */
const NUMBER_PATTERNS = [
  // 2850.50, 2,850.50, 2 850.50 and .50
  /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?$/,
  // 2850,50 and 2.850,50, from a keypad that has a decimal comma
  /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/,
];

// Constructing an Intl.NumberFormat is slow on Hermes, and a board formats one value per card.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats `cents` as "$2,850", with decimals only when they are not zero. */
export function formatMoney(cents: number, currency: string): string {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;
  const cacheKey = `${currency}:${minimumFractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat('en-US', { style: 'currency', currency, minimumFractionDigits });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(cents / 100);
}

/** Returns the cents in a typed amount, or null if it is malformed, ambiguous or above `MAX_MONEY_CENTS`. */
export function parseMoneyCents(text: string): number | null {
  const visibleText = getVisibleText(text);
  if (visibleText.length > MONEY_TEXT_MAX_LENGTH) return null;
  const [, numberText = '', thousandsSuffix] = AMOUNT_PATTERN.exec(visibleText) ?? [];
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match) return null;

  const [, integerText = '', fractionDigits = ''] = match;
  const fractionDigitCount = thousandsSuffix ? 5 : 2;
  if (numberText === '' || fractionDigits.length > fractionDigitCount) return null;
  const cents = Number(
    integerText.replace(/\D/g, '') + fractionDigits.padEnd(fractionDigitCount, '0'),
  );
  return cents <= MAX_MONEY_CENTS ? cents : null;
}

/** Formats `cents` for a text field, as "2850" or "2850.50". */
export function formatMoneyInput(cents: number): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}
