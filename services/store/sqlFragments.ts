import type { SqlValue } from './sqlDatabase';

/** For frequent queries: SQLite compiles a statement again on each run if its LIMIT is a bare parameter. */
export const LIMIT_CLAUSE = 'LIMIT (? + 0)';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/**
 * Matches a row whose `search_text` contains one of `spellings`. Uses `instr`, because `LIKE` would
 * read `%` and `_` as wildcards.
 */
export function buildSearchCondition(spellings: string[]): SqlFragment {
  return { sql: spellings.map(() => 'instr(search_text, ?)').join(' OR '), parameters: spellings };
}
