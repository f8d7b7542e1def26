import { Emitter } from '@/services/common/Emitter';
import { ReadWriteQueue } from '@/services/common/ReadWriteQueue';
import { SerialQueue } from '@/services/common/SerialQueue';
import { DocumentCache } from './DocumentCache';
import { StoreReader } from './StoreReader';
import { StoreWriter, type TableName } from './StoreWriter';
import { migrateDatabase } from './migrations';
import { runInTransaction, type SqlDatabase } from './sqlDatabase';

type BatchOperation = (writer: StoreWriter) => Promise<void>;

interface WriteBatch {
  operations: BatchOperation[];
  commitPromise: Promise<void>;
}

/** One user's SQLite database. A transaction runs alone, so a read never sees part of one. */
export class LocalStore {
  /** Emits the tables that a committed transaction changed. */
  readonly changes = new Emitter<TableName[]>();
  private readonly queue = new ReadWriteQueue();
  private readonly backgroundQueue = new SerialQueue();
  private readonly cache = new DocumentCache();
  private openBatch: WriteBatch | null = null;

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
    return this.queue.runRead(() => work(new StoreReader(this.database, this.cache)));
  }

  /** Runs `work` in one transaction. */
  async write<Result>(work: (writer: StoreWriter) => Promise<Result>): Promise<Result> {
    const writer = new StoreWriter(this.database, this.cache);
    const result = await this.queue.runWrite(() =>
      runInTransaction(this.database, async () => {
        const workResult = await work(writer);
        await writer.rebuildInvalidRows();
        return workResult;
      }).catch((error: unknown) => {
        // The cache may hold rows that were rolled back.
        this.cache.clear();
        throw error;
      }),
    );
    if (writer.changedTables.size > 0) this.changes.emit([...writer.changedTables]);
    return result;
  }

  /** Like `write`, but these enter the queue one at a time, so other work waits for at most one. */
  writeInBackground<Result>(work: (writer: StoreWriter) => Promise<Result>): Promise<Result> {
    return this.backgroundQueue.run(() => this.write(work));
  }

  /**
   * Like `write`, but shares its transaction with the calls that arrive before the commit, which
   * saves a disk flush and a round of queries for each. If one of them throws, all fail.
   */
  writeInBatch(operation: BatchOperation): Promise<void> {
    this.openBatch ??= this.startBatch();
    this.openBatch.operations.push(operation);
    return this.openBatch.commitPromise;
  }

  /** Until this runs, the write-ahead log and the database file still hold the bytes of deleted rows. */
  eraseDeletedRows(): Promise<void> {
    return this.queue.runWrite(() => this.database.execute('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  close(): Promise<void> {
    return this.queue.runWrite(() => this.database.close());
  }

  private startBatch(): WriteBatch {
    const operations: BatchOperation[] = [];
    const closeBatch = (): void => {
      if (this.openBatch?.operations === operations) this.openBatch = null;
    };
    const commitPromise = this.write(async (writer) => {
      // The loop also reaches the operations that are added while it runs.
      for (const operation of operations) await operation(writer);
      closeBatch();
    }).finally(closeBatch);
    return { operations, commitPromise };
  }
}
