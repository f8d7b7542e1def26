import { Emitter } from '@/services/common/Emitter';
import { SerialQueue } from '@/services/common/SerialQueue';
import { StoreReader } from './StoreReader';
import { StoreWriter, type TableName } from './StoreWriter';
import { migrateDatabase } from './migrations';
import { runInTransaction, type SqlDatabase } from './sqlDatabase';

/** One user's SQLite database. Access is serialized, so a read never sees an open transaction. */
export class LocalStore {
  /** Emits the tables that a committed transaction changed. */
  readonly changes = new Emitter<TableName[]>();
  private readonly queue = new SerialQueue();
  private readonly backgroundQueue = new SerialQueue();

  private constructor(private readonly database: SqlDatabase) {}

  static async open(database: SqlDatabase): Promise<LocalStore> {
    try {
      await migrateDatabase(database);
    } catch (error) {
      await database.close();
      throw error;
    }
    return new LocalStore(database);
  }

  read<Result>(work: (reader: StoreReader) => Promise<Result>): Promise<Result> {
    return this.queue.run(() => work(new StoreReader(this.database)));
  }

  /** Runs `work` in one transaction. */
  async write<Result>(work: (writer: StoreWriter) => Promise<Result>): Promise<Result> {
    const writer = new StoreWriter(this.database);
    const result = await this.queue.run(() =>
      runInTransaction(this.database, async () => {
        const workResult = await work(writer);
        await writer.rebuildInvalidRows();
        return workResult;
      }),
    );
    if (writer.changedTables.size > 0) this.changes.emit([...writer.changedTables]);
    return result;
  }

  /** Like `write`, but these enter the queue one at a time, so other work waits for at most one. */
  writeInBackground<Result>(work: (writer: StoreWriter) => Promise<Result>): Promise<Result> {
    return this.backgroundQueue.run(() => this.write(work));
  }

  close(): Promise<void> {
    return this.queue.run(() => this.database.close());
  }
}
