import { NAME_MAX_LENGTH } from './fields';
import { getFirstName } from './names';
import { normalizeSearchText } from './search';

/** Captures an "@". A link and the "@" of an e-mail address match first, so they are not captured. */
const TRIGGER_PATTERN =
  /(?:https?:\/\/|www\.|\.(?:com|net|org)\/)\S*|[\p{L}\p{M}\p{N}._+-]@[\w-]+\.[a-z]{2}|([@＠])/giu;

/** A word or one punctuation mark. A tag can end only where a token ends. */
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+|[^\s.\p{Cf}]/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;

interface MentionableUser {
  id: string;
  name: string;
}

/** The position of a tag in its text, from the "@" to the exclusive `end`. */
export interface MentionRange {
  start: number;
  end: number;
  /** More than one only if users have the same full name. */
  userIds: string[];
}

/** Returns the ids of the tagged users, each once, in order of appearance. */
export function extractMentionIds(body: string, users: readonly MentionableUser[]): string[] {
  return [...new Set(findMentionRanges(body, users).flatMap((range) => range.userIds))];
}

/** A tag is "@" and a full name, or a first name that only one user has, in any case or accents. */
export function findMentionRanges(body: string, users: readonly MentionableUser[]): MentionRange[] {
  const triggers = [...body.matchAll(TRIGGER_PATTERN)].filter((match) => match[1]);
  if (triggers.length === 0) return [];

  const userIdsByName = indexUsersByName(users);
  const ranges: MentionRange[] = [];
  for (const { index: start } of triggers) {
    const followsWord = WORD_CHARACTER_PATTERN.test(body.charAt(start - 1));
    if (followsWord && ranges.at(-1)?.end !== start) continue;
    const range = matchLongestName(body, start, userIdsByName);
    if (range && range.userIds.length > 0) ranges.push(range);
  }
  return ranges;
}

function matchLongestName(
  body: string,
  start: number,
  userIdsByName: Map<string, string[]>,
): MentionRange | null {
  const nameStart = start + 1;
  const [text = ''] = body.slice(nameStart, nameStart + NAME_MAX_LENGTH + 1).split(/[\n@＠]/, 1);
  let range: MentionRange | null = null;
  for (const token of text.matchAll(TOKEN_PATTERN)) {
    const nameLength = token.index + token[0].length;
    const userIds = userIdsByName.get(normalizeName(text.slice(0, nameLength)));
    if (userIds) range = { start, end: nameStart + nameLength, userIds };
  }
  return range;
}

/** A short form that several users share maps to no ids. */
function indexUsersByName(users: readonly MentionableUser[]): Map<string, string[]> {
  const idsByShortName = new Map<string, string[]>();
  const idsByFullName = new Map<string, string[]>();
  for (const { id, name } of users) {
    const fullName = normalizeName(name.trim());
    idsByFullName.set(fullName, [...(idsByFullName.get(fullName) ?? []), id]);
    const shortNames = new Set([normalizeName(getFirstName(name)), fullName.replace(/[ ']/g, '')]);
    for (const shortName of shortNames) {
      idsByShortName.set(shortName, idsByShortName.has(shortName) ? [] : [id]);
    }
  }
  return new Map([...idsByShortName, ...idsByFullName]);
}

function normalizeName(name: string): string {
  return normalizeSearchText(name)
    .replace(/\p{Cf}|\.$/gu, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/\s+|[._\u2010-](?=\p{L})/gu, ' ');
}
