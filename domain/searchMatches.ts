import { parseCustomerSearchTerms } from './customers/searchTerms';
import { normalizeSearchText } from './search';

/** What people type between the digits of a phone number. */
export const NUMBER_SEPARATORS = [' ', '-', '–', '.', '/', '(', ')'];

/** A typed country code is ignored, because a number in a text rarely has one. */
const NATIONAL_NUMBER_LENGTH = 10;

const EXCERPT_LEAD_LENGTH = 24;

export interface SearchTerm {
  spellings: string[];
  /** Set if the term can be part of a phone number, which then matches however it is formatted. */
  digits: string | undefined;
}

export interface MatchSegment {
  text: string;
  isMatch: boolean;
}

/** A result must match every term. No character has a special meaning. */
export function parseSearchTerms(query: string): SearchTerm[] {
  return parseCustomerSearchTerms(query).map((spellings) => ({
    spellings: spellings.filter(Boolean),
    digits: spellings
      .find((spelling) => /^\d{6,15}$/.test(spelling))
      ?.slice(-NATIONAL_NUMBER_LENGTH),
  }));
}

/** Splits `text` into the runs that match one of `terms` and the runs between them. */
export function splitByMatches(text: string, terms: SearchTerm[]): MatchSegment[] {
  const characters = [...text].map((original) => ({
    original,
    folded: normalizeSearchText(original),
  }));
  const matchedOffsets = findMatchedOffsets(characters.map(({ folded }) => folded).join(''), terms);
  const segments: MatchSegment[] = [];
  let offset = 0;
  for (const { original, folded } of characters) {
    // A match can start within a letter that folds to several, as "æ" does.
    const isMatch = folded.split('').some((_, index) => matchedOffsets.has(offset + index));
    const previous = segments.at(-1);
    // A combining accent folds to nothing, and stays with its letter.
    if (previous && (previous.isMatch === isMatch || folded === '')) previous.text += original;
    else segments.push({ text: original, isMatch });
    offset += folded.length;
  }
  return segments;
}

/** Like `splitByMatches`, on one line and starting a few words before the first match. */
export function createMatchExcerpt(text: string, terms: SearchTerm[]): MatchSegment[] {
  const segments = splitByMatches(text.replace(/\s+/g, ' '), terms);
  const [lead, ...rest] = segments;
  if (!lead || lead.isMatch || rest.length === 0 || lead.text.length <= EXCERPT_LEAD_LENGTH)
    return segments;
  const tail = [...lead.text].slice(-EXCERPT_LEAD_LENGTH).join('');
  return [{ text: `…${tail.replace(/^\S* /, '')}`, isMatch: false }, ...rest];
}

export function hasMatch(text: string, terms: SearchTerm[]): boolean {
  return findMatchedOffsets(normalizeSearchText(text), terms).size > 0;
}

function findMatchedOffsets(foldedText: string, terms: SearchTerm[]): Set<number> {
  const separatorPattern = `[${escapeRegExp(NUMBER_SEPARATORS.join(''))}]*`;
  const patterns = terms.flatMap(({ spellings, digits }) => [
    ...spellings.map(escapeRegExp),
    ...(digits ? [[...digits].join(separatorPattern)] : []),
  ]);
  const matches = patterns.flatMap((pattern) => [...foldedText.matchAll(new RegExp(pattern, 'g'))]);
  return new Set(
    matches.flatMap((match) =>
      Array.from({ length: match[0].length }, (_, index) => match.index + index),
    ),
  );
}

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|-]/g, '\\$&');
}
