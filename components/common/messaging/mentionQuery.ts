import { normalizeSearchText } from '@/domain/search';
import type { TextRange } from './textSegments';

const MAX_SUGGESTION_COUNT = 20;

/** An "@" that does not follow a letter or digit, then up to 40 characters on the same line. */
const MENTION_QUERY_PATTERN = /(?:^|[^\p{L}\p{N}])@([^@\n]{0,40})$/u;

export interface MentionCandidate {
  id: string;
  name: string;
}

/** The range from the "@" to the caret, and the text typed after the "@". */
export interface MentionQuery extends TextRange {
  prefix: string;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const prefix = MENTION_QUERY_PATTERN.exec(text.slice(0, caretIndex))?.[1];
  if (prefix === undefined) return null;
  return { prefix, start: caretIndex - prefix.length - 1, end: caretIndex };
}

/** Returns the candidates whose name has `prefix` at the start of a word. */
export function filterMentionCandidates(
  candidates: readonly MentionCandidate[],
  prefix: string,
): MentionCandidate[] {
  const searchText = ` ${normalizeSearchText(prefix)}`;
  return candidates
    .filter(({ name }) => ` ${normalizeSearchText(name)}`.includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces `query` with "@name" and one space. */
export function insertMention(text: string, query: TextRange, name: string): string {
  return `${text.slice(0, query.start)}@${name} ${text.slice(query.end).replace(/^ /, '')}`;
}

/** Inserts "@" at `caretIndex`, after a space if the caret follows a word. */
export function insertMentionTrigger(text: string, caretIndex: number): string {
  const textBeforeCaret = text.slice(0, caretIndex);
  const separator = /\S$/.test(textBeforeCaret) ? ' ' : '';
  return `${textBeforeCaret}${separator}@${text.slice(caretIndex)}`;
}
