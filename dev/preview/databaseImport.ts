import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** Replaces the database `fileName` with the SQLite file `file`. The app must not have it open. */
async function importDatabase(fileName: string, file: Blob): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  const destDatabase = await openDatabaseAsync(fileName);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  await destDatabase.closeAsync();
}

// The benchmarks load datasets that are too large for the Firestore emulator.
Object.assign(globalThis, { importDatabase });
