/** Lowercase letters that NFKD does not decompose. */
const PLAIN_SPELLINGS_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
};

const LETTER_PATTERN = new RegExp(`[${Object.keys(PLAIN_SPELLINGS_BY_LETTER).join('')}]`, 'g');

/** Folds letter case and accents. Stored search text and typed queries both pass through it. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(LETTER_PATTERN, (letter) => PLAIN_SPELLINGS_BY_LETTER[letter] ?? letter);
}
