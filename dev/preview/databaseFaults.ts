import { ObservableValue } from '@/services/common/ObservableValue';
import { waitForValue } from '@/services/common/waitForValue';
import type { DatabaseFiles } from '@/services/store/sqlDatabase';

export type DatabaseFault = 'stalled' | 'unreadable' | 'disk_full' | null;

/** Lets tests and screenshots provoke loading and error states through `setDatabaseFault`. */
export function addDatabaseFaults(files: DatabaseFiles): DatabaseFiles {
  const fault = new ObservableValue<DatabaseFault>(null);
  Object.assign(globalThis, { setDatabaseFault: (value: DatabaseFault) => fault.set(value) });

  async function applyFault(sql: string): Promise<void> {
    await waitForValue(fault, (value) => value !== 'stalled');
    if (fault.get() === 'unreadable') throw new Error('disk I/O error');
    if (fault.get() === 'disk_full' && /^\s*(INSERT|REPLACE|UPDATE)/.test(sql))
      throw new Error('database or disk is full');
  }

  return {
    ...files,
    async open(fileName) {
      const database = await files.open(fileName);
      return {
        ...database,
        async query(sql, parameters) {
          await applyFault(sql);
          return database.query(sql, parameters);
        },
      };
    },
  };
}
