import { openDatabaseAsync } from 'expo-sqlite';
import { databaseFiles } from '@/native/databaseFiles';
import type { DatabaseFiles } from '@/services/store/sqlDatabase';

/** A browser has no shared memory, so the phone's write-ahead log works there only with an exclusive lock. */
export const previewDatabaseFiles: DatabaseFiles = {
  ...databaseFiles,
  async open(fileName) {
    // expo-sqlite returns this same connection to `databaseFiles`.
    const connection = await openDatabaseAsync(fileName);
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return databaseFiles.open(fileName);
  },
};
