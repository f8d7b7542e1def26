import initSqlJs, { type Database } from 'sql.js';
import type { DatabaseFiles, SqlDatabase } from '@/services/store/sqlDatabase';

const sqlJs = initSqlJs();

/** Real SQLite, in memory. A file outlives its connections, so reopening it is a restart. */
export class TestDatabaseFiles implements DatabaseFiles {
  readonly databasesByName = new Map<string, Database>();

  async open(fileName: string): Promise<SqlDatabase> {
    const database = this.databasesByName.get(fileName) ?? new (await sqlJs).Database();
    this.databasesByName.set(fileName, database);
    return createConnection(database);
  }

  async importFile(fileName: string, content: Uint8Array) {
    this.databasesByName.set(fileName, new (await sqlJs).Database(content));
  }

  async delete(fileName: string) {
    this.databasesByName.get(fileName)?.close();
    this.databasesByName.delete(fileName);
  }
}

function createConnection(database: Database): SqlDatabase {
  let isOpen = true;
  let isInTransaction = false;

  function assertOpen() {
    if (!isOpen) throw new Error('The database connection is closed');
  }

  return {
    async execute(script) {
      assertOpen();
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(script)) isInTransaction = script.startsWith('BEGIN');
      database.run(script);
    },
    async query<Row>(sql: string, parameters = []) {
      assertOpen();
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    /** Rolls back an open transaction, as SQLite does after a crash. */
    async close() {
      if (isOpen && isInTransaction) database.run('ROLLBACK');
      isOpen = false;
    },
  };
}
