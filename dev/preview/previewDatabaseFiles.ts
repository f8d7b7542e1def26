import { openDatabaseAsync } from 'expo-sqlite';
import { databaseFiles } from '@/native/databaseFiles';
import type { DatabaseFiles } from '@/services/store/sqlDatabase';

/** A browser has no shared memory, so the phone's write-ahead log works there only with an exclusive lock. */
export const previewDatabaseFiles: DatabaseFiles = {
  ...databaseFiles,
  async open(fileName) {
    // expo-sqlite shares one connection between the handles of a file.
    const handle = await openDatabaseAsync(fileName);
    await handle.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return databaseFiles.open(fileName).finally(() => handle.closeAsync());
  },
};
