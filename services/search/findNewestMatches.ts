import type { DocumentOf } from '@/domain/documents';
import { NUMBER_SEPARATORS, type SearchTerm } from '@/domain/searchMatches';
import type { QueryContext } from '@/services/store/defineQuery';
import { buildSearchCondition, type SqlFragment } from '@/services/store/sqlFragments';

/** Each of these fields has an index of its own. */
const ORDER_FIELDS = {
  messages: 'created_at',
  cards: 'created_at',
  notes: 'created_at',
  visits: 'start',
};

const MAX_SORTED_ROW_COUNT = 500;

const TEXT_WITHOUT_SEPARATORS = NUMBER_SEPARATORS.reduce(
  (sql, separator) => `replace(${sql}, '${separator}', '')`,
  'search_text',
);

/**
 * A table scan finds a rare term fastest, and its few matches are then sorted. Sorting every match
 * of a common term is slow, so that scan stops early and the rows are read in index order instead.
 */
export async function findNewestMatches<Name extends keyof typeof ORDER_FIELDS>(
  { store, userId }: QueryContext,
  collection: Name,
  terms: SearchTerm[],
  limit: number,
): Promise<DocumentOf<Name>[]> {
  const conditions = terms.map(createTermCondition);
  if (collection === 'messages') conditions.push(createLineCondition(userId));
  const where = `WHERE ${conditions.map(({ sql }) => `(${sql})`).join(' AND ')}`;
  const parameters = conditions.flatMap((condition) => condition.parameters);
  const order = `ORDER BY data ->> '${ORDER_FIELDS[collection]}' DESC LIMIT ?`;

  const matches = await store.query<{ rowid: number }>(
    `SELECT rowid FROM ${collection} NOT INDEXED ${where} LIMIT ?`,
    [...parameters, MAX_SORTED_ROW_COUNT + 1],
  );
  if (matches.length > MAX_SORTED_ROW_COUNT)
    return store.list(collection, `${where} ${order}`, [...parameters, limit]);
  const rowIds = JSON.stringify(matches.map(({ rowid }) => rowid));
  return store.list(collection, `WHERE rowid IN (SELECT value FROM json_each(?)) ${order}`, [
    rowIds,
    limit,
  ]);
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
  // The last two digits are written together, and rule out most rows before the slower `replace`.
  return {
    sql: `instr(search_text, ?) AND (${sql} OR instr(${TEXT_WITHOUT_SEPARATORS}, ?))`,
    parameters: [digits.slice(-2), ...parameters, digits],
  };
}

/** A lost line's messages are purged a moment after its assignment, and must not match meanwhile. */
function createLineCondition(userId: string): SqlFragment {
  return {
    sql: `data ->> 'line_id' IN (SELECT data ->> 'line_id' FROM line_assignments WHERE data ->> 'user_id' = ?)`,
    parameters: [userId],
  };
}
