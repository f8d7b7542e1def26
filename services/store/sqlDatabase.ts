export type SqlValue = string | number | null;

/** One SQLite connection. Callers keep other work out of a transaction; see `LocalStore`. */
export interface SqlDatabase {
  /** Runs statements that have no parameters and no result. */
  execute(script: string): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  open(fileName: string): Promise<SqlDatabase>;
  delete(fileName: string): Promise<void>;
}

export async function runInTransaction<Result>(
  database: SqlDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await database.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
