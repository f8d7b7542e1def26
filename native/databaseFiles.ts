import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '@/services/store/sqlDatabase';
import { StatementPool } from './StatementPool';

export const databaseFiles: DatabaseFiles = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    // Without secure_delete, a removed line's texts would stay readable in the file's free pages.
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    const statements = new StatementPool(database);
    return {
      execute: (script) => database.execAsync(script),
      query: (sql, parameters = []) => statements.query(sql, parameters),
      async close() {
        await statements.finalizeStatements();
        await database.closeAsync();
      },
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
