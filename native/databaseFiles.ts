import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '@/services/store/sqlDatabase';

export const databaseFiles: DatabaseFiles = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    await database.execAsync('PRAGMA journal_mode = WAL');
    return {
      execute: (script) => database.execAsync(script),
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
