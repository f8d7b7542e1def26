import { getCollection, type DocumentOf } from '@/domain/documents';
import { NUMBER_SEPARATORS, type SearchTerm } from '@/domain/searchMatches';
import type { QueryContext } from '@/services/store/defineQuery';
import { buildSearchCondition, type SqlFragment } from '@/services/store/sqlFragments';

type SearchedCollection = 'messages' | 'cards' | 'notes' | 'visits';

const TEXT_WITHOUT_SEPARATORS = NUMBER_SEPARATORS.reduce(
  (sql, separator) => `replace(${sql}, '${separator}', '')`,
  'search_text',
);

/** Scans the collection's search index from the newest row, until `limit` rows have matched. */
export function findNewestMatches<Name extends SearchedCollection>(
  { store, userId }: QueryContext,
  collection: Name,
  terms: SearchTerm[],
  limit: number,
): Promise<DocumentOf<Name>[]> {
  const conditions = terms.map(createTermCondition);
  if (collection === 'messages') conditions.push(createLineCondition(userId));
  const where = `WHERE ${conditions.map(({ sql }) => `(${sql})`).join(' AND ')}`;
  const parameters = conditions.flatMap((condition) => condition.parameters);
  const { searchOrderField } = getCollection(collection);
  return store.list(
    collection,
    `INDEXED BY ${collection}_by_${searchOrderField}_search_text ${where}
     ORDER BY data ->> '${searchOrderField}' DESC LIMIT ?`,
    [...parameters, limit],
  );
}

function createTermCondition({ spellings, digits }: SearchTerm): SqlFragment {
  const { sql, parameters } = buildSearchCondition(spellings);
  if (!digits) {
    // The spellings of "o'neil" differ in the apostrophe, so one scan for "neil" rules out both.
    const [spelling = ''] = spellings;
    const [longestPart = '', ...otherParts] = spelling
      .split(/['’]/)
      .sort((left, right) => right.length - left.length);
    if (otherParts.length === 0) return { sql, parameters };
    return { sql: `instr(search_text, ?) AND (${sql})`, parameters: [longestPart, ...parameters] };
  }
  // The last digits rule out most rows before the slower `replace`. In "2027-1-5" two are not adjacent.
  const areAdjacent = spellings.every((spelling) => spelling.includes(digits.slice(-2)));
  const lastDigits = digits.slice(areAdjacent ? -2 : -1);
  return {
    sql: `instr(search_text, ?) AND (${sql} OR instr(${TEXT_WITHOUT_SEPARATORS}, ?))`,
    parameters: [lastDigits, ...parameters, digits],
  };
}

/** A lost line's messages are purged a moment after its assignment, and must not match meanwhile. */
function createLineCondition(userId: string): SqlFragment {
  return {
    sql: `data ->> 'line_id' IN (SELECT data ->> 'line_id' FROM line_assignments WHERE data ->> 'user_id' = ?)`,
    parameters: [userId],
  };
}
