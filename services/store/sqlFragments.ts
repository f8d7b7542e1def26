import type { SqlValue } from './sqlDatabase';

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
