import { randomUUID } from 'node:crypto';
import type { Company } from '@/dev/seed/company';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/documents';
import { ServerClock } from '@/services/common/ServerClock';
import { Outbox, type OutboxDependencies } from '@/services/outbox/Outbox';
import { listEntries } from '@/services/outbox/outboxEntries';
import { LocalStore } from '@/services/store/LocalStore';
import type { LocalQuery } from '@/services/store/defineQuery';
import type { SqlDatabase } from '@/services/store/sqlDatabase';
import { SyncEngine } from '@/services/sync/SyncEngine';
import { InMemoryBackend } from './InMemoryBackend';
import { TestDatabaseFiles } from './testDatabase';

const FILE_NAME = 'test.db';

/** The real store, outbox and sync engine on real SQLite. The sync engine runs once a test starts it. */
export class TestPhone {
  readonly backend: InMemoryBackend;
  readonly account;
  readonly clock = new ServerClock();
  uploadAttachments: OutboxDependencies['uploadAttachments'] = async () => {};
  database!: SqlDatabase;
  store!: LocalStore;
  outbox!: Outbox;
  sync!: SyncEngine;
  private sessionStartMs = 0;

  constructor(
    readonly company: Company,
    userId: string,
    readonly files = new TestDatabaseFiles(),
  ) {
    this.backend = new InMemoryBackend(company.organisation.id);
    this.account = { userId, orgId: company.organisation.id };
  }

  async launch() {
    this.sessionStartMs = this.clock.getNowMs();
    this.database = await this.files.open(FILE_NAME);
    this.store = await LocalStore.open(this.database);
    const { account, store, clock } = this;
    const { api, remote } = this.backend.connect(account.userId);
    this.sync = new SyncEngine({ account, store, clock, api, remote });
    this.outbox = new Outbox({
      account,
      store,
      clock,
      api,
      createId: randomUUID,
      hasNetworkLink: () => this.backend.isReachable,
      uploadAttachments: (attachments) => this.uploadAttachments(attachments),
    });
  }

  /** Kills the app, even in the middle of a transaction, and launches it again. */
  async restart() {
    await this.kill();
    await this.launch();
  }

  async dispose() {
    await this.kill();
    await this.files.delete(FILE_NAME);
  }

  /** Puts the documents added to `company.seed` since the last call on the backend and the phone. */
  async storeSeed() {
    const seeded = this.company.seed.takeDocuments();
    this.backend.commit(seeded);
    await this.store.write(async (writer) => {
      for (const name of COLLECTION_NAMES) {
        await writer.storeServerDocuments(
          name,
          seeded.filter(({ collection }) => collection === name).map(({ document }) => document),
        );
      }
    });
  }

  runQuery<Argument, Result>(query: LocalQuery<Argument, Result>, argument?: Argument) {
    const { account, sessionStartMs } = this;
    return this.store.read((store) =>
      query.run({ store, sessionStartMs, ...account }, argument as Argument),
    );
  }

  /** Returns the visible documents, oldest first. */
  list<Name extends CollectionName>(collection: Name) {
    return this.store.read((store) => store.list(collection, `ORDER BY data ->> 'created_at'`));
  }

  exportDatabase() {
    return this.files.exportFile(FILE_NAME);
  }

  listOutboxEntries() {
    return this.store.read(listEntries);
  }

  private async kill() {
    this.outbox.stop();
    this.sync.stop();
    await this.database.close();
  }
}
