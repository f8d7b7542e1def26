import initSqlJs, { type Database, type Statement } from 'sql.js';
import type { DatabaseFiles, SqlDatabase } from '@/services/store/sqlDatabase';

const sqlJs = initSqlJs();
const statementsByDatabase = new WeakMap<Database, Map<string, Statement>>();

/** Real SQLite, in memory. A file outlives its connections, so reopening it is a restart. */
export class TestDatabaseFiles implements DatabaseFiles {
  readonly databasesByName = new Map<string, Database>();

  async open(fileName: string): Promise<SqlDatabase> {
    const database = this.databasesByName.get(fileName) ?? new (await sqlJs).Database();
    this.databasesByName.set(fileName, database);
    // By default, sql.js checks and journals the file in its emulated file system on every transaction.
    database.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
    return createConnection(database);
  }

  async importFile(fileName: string, content: Uint8Array) {
    this.databasesByName.set(fileName, new (await sqlJs).Database(content));
  }

  exportFile(fileName: string) {
    const database = this.databasesByName.get(fileName);
    // sql.js frees every prepared statement when it exports.
    statementsByDatabase.delete(database);
    return database.export();
  }

  async delete(fileName: string) {
    this.databasesByName.get(fileName)?.close();
    this.databasesByName.delete(fileName);
  }
}

/** Reuses statements, as the phone's adapter does. */
function getStatement(database: Database, sql: string) {
  const statementsBySql = statementsByDatabase.get(database) ?? new Map();
  statementsByDatabase.set(database, statementsBySql);
  if (!statementsBySql.has(sql)) statementsBySql.set(sql, database.prepare(sql));
  return statementsBySql.get(sql);
}

/**
 * Is not inlined in `query`: Babel's Hermes profile adds an `await` to an async function's loop that
 * holds a closure, and another query would then reset the shared statement.
 */
function readRow(statement: Statement, columnNames: string[]) {
  return Object.fromEntries(statement.get().map((value, index) => [columnNames[index], value]));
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
      const statement = getStatement(database, sql);
      try {
        statement.bind(parameters);
        const rows: Row[] = [];
        const columnNames = statement.getColumnNames();
        while (statement.step()) rows.push(readRow(statement, columnNames) as Row);
        return rows;
      } finally {
        statement.reset();
      }
    },
    /** Rolls back an open transaction, as SQLite does after a crash. */
    async close() {
      if (isOpen && isInTransaction) database.run('ROLLBACK');
      isOpen = false;
    },
  };
}
