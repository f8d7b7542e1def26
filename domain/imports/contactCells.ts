import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import { emailSchema } from '@/domain/fields';
import { normalizePhoneNumber } from '@/domain/phone';

const PHONE_ENTRY_MAX_LENGTH = 200;
const PHONE_SEPARATOR_PATTERN = /:::|[;,|\n]|(?=\b(?:phone|mobile|cell|home|work|fax|other) ?:)/i;
const EXTENSION_PATTERN = /^(x|ext\.?|extension) ?\d{1,6}$/i;

/** How a spreadsheet rewrites digits that it took for a quantity: 3035550142.0 or 3,035,550,142. */
const QUANTITY_PATTERN = /^(\d{7,}|\d{1,3}(?:,\d{3}){2,})(?:[.,]00?)?$/;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)[.,]?(\d*)e\+?(\d+)$/i;

export interface ParsedValues {
  values: string[];
  invalidTexts: string[];
}

export interface PhoneCell {
  text: string;
  /** From a separate column, such as "Mobile" or "Work Fax". */
  label: string;
}

/** Returns E.164 numbers, with mobile numbers first because texts go to the first. Omits faxes. */
export function parsePhoneCells(cells: PhoneCell[], region: string): ParsedValues {
  const entries = cells
    .filter(({ text }) => text !== '')
    .flatMap(({ text, label }) => splitPhoneCell(text).map((entry) => ({ text: entry, label })))
    .filter((entry) => !hasLabel(entry, /fax/i))
    .sort((left, right) => Number(isMobile(right)) - Number(isMobile(left)))
    .map(({ text }) => ({ text, numbers: findNumbers(text, region) }));
  return {
    values: [...new Set(entries.flatMap(({ numbers }) => numbers))],
    invalidTexts: entries.filter(({ numbers }) => numbers.length === 0).map(({ text }) => text),
  };
}

/** True for 3.03556E+09, in which a spreadsheet has usually rounded digits away. */
export function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(text);
}

/** Reads lists of addresses, also in the forms `Dana <dana@example.com>` and `mailto:`. */
export function parseEmailCells(cells: string[]): ParsedValues {
  const entries = cells
    .flatMap((cell) => {
      const words = cell.split(/[\s,;:|/<>()"]+/).filter((word) => word.includes('@'));
      return words.length > 0 ? words : cell;
    })
    .map((text) => ({ text, email: emailSchema.safeParse(text.replace(/^'|['.]$/g, '')).data }));
  return {
    values: [...new Set(entries.flatMap(({ email }) => email ?? []))],
    invalidTexts: entries.filter(({ email }) => !email).map(({ text }) => text),
  };
}

function splitPhoneCell(text: string): string[] {
  const quantity = QUANTITY_PATTERN.exec(text)?.[1];
  if (quantity) return [quantity.replaceAll(',', '')];
  if (isScientificNotation(text)) return [expandScientificNotation(text)];
  return text
    .split(PHONE_SEPARATOR_PATTERN)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '' && !entry.endsWith(':') && !EXTENSION_PATTERN.test(entry));
}

/** Returns `text` itself unless it still holds every digit, as 3.035550142E+09 does. */
function expandScientificNotation(text: string): string {
  const [, firstDigit, decimals = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  return decimals.length === Number(exponent) ? `${firstDigit}${decimals}` : text;
}

function hasLabel({ text, label }: PhoneCell, pattern: RegExp): boolean {
  return pattern.test(label) || pattern.test(text);
}

function isMobile(entry: PhoneCell): boolean {
  return hasLabel(entry, /mobile|cell/i);
}

/** The search is slow, so it runs only on text that is more than one number: "… or …", "… wife". */
function findNumbers(text: string, region: string): string[] {
  const number = normalizePhoneNumber(text, region);
  if (number) return [number];
  if (text.length > PHONE_ENTRY_MAX_LENGTH || isScientificNotation(text)) return [];
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  return findPhoneNumbersInText(text.replace(/ \/ /g, ' or '), { defaultCountry }).map(
    (match) => match.number.number,
  );
}
