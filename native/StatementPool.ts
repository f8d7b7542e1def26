import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlValue } from '@/services/store/sqlDatabase';

const MAX_IDLE_STATEMENT_COUNT = 200;

/** Reuses prepared statements, which saves two of a query's five calls into native code. */
export class StatementPool {
  /** Least recently used first. A running statement is not listed, as it has only one cursor. */
  private readonly idleEntries: { sql: string; statement: SQLiteStatement }[] = [];

  constructor(private readonly database: Pick<SQLiteDatabase, 'prepareAsync'>) {}

  async query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = this.takeIdleStatement(sql) ?? (await this.database.prepareAsync(sql));
    let rows: Row[];
    try {
      const result = await statement.executeAsync<Row>(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      // Finalizing a failed statement reports the same error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    this.idleEntries.push({ sql, statement });
    if (this.idleEntries.length > MAX_IDLE_STATEMENT_COUNT) {
      await this.idleEntries.shift()?.statement.finalizeAsync();
    }
    return rows;
  }

  async finalizeStatements(): Promise<void> {
    for (const { statement } of this.idleEntries.splice(0)) await statement.finalizeAsync();
  }

  private takeIdleStatement(sql: string): SQLiteStatement | undefined {
    const index = this.idleEntries.findIndex((entry) => entry.sql === sql);
    return index === -1 ? undefined : this.idleEntries.splice(index, 1)[0]?.statement;
  }
}
