import type { Backend } from '@/services/backend';
import type { ServerClock } from '@/services/common/ServerClock';
import { logError } from '@/services/common/logError';
import type { Devices } from '@/services/devices';
import { createMediaService, type MediaService } from '@/services/media/media.service';
import { Outbox } from '@/services/outbox/Outbox';
import { watchUnsentTexts } from '@/services/outbox/unsentTextReminder';
import { LocalStore } from '@/services/store/LocalStore';
import type { LocalQuery } from '@/services/store/defineQuery';
import { SyncEngine } from '@/services/sync/SyncEngine';
import type { Account } from './account';

/** Finding unreferenced files scans every message, which must not delay the first screen. */
const FILE_CLEANUP_DELAY_MS = 20_000;

export interface SessionDependencies {
  backend: Backend;
  devices: Devices;
  clock: ServerClock;
}

/** The signed-in user's database and the services that work on it. */
export interface Session extends Account {
  store: LocalStore;
  outbox: Outbox;
  sync: SyncEngine;
  media: MediaService;
  runQuery<Argument, Result>(
    query: LocalQuery<Argument, Result>,
    argument: Argument,
  ): Promise<Result>;
  close(): Promise<void>;
  /** Closes the session and removes its database and files from the phone. */
  erase(): Promise<void>;
}

/** Opens the account's database and starts syncing. Needs no connection. */
export async function openSession(
  account: Account,
  { backend, devices, clock }: SessionDependencies,
): Promise<Session> {
  const { api, remote } = backend;
  const fileName = `${account.userId}.db`;
  const store = await LocalStore.open(await devices.databases.open(fileName));
  const media = createMediaService({ account, store, api, devices });
  const sync = new SyncEngine({ account, store, remote, api, clock });
  const outbox = new Outbox({
    account,
    store,
    api,
    clock,
    createId: devices.createId,
    hasNetworkLink: devices.hasNetworkLink,
    uploadAttachments: (attachments) => media.uploadAttachments(attachments),
  });

  function resumeNetworking(): void {
    void outbox.flush();
    void sync.reconnect();
  }

  function deleteUnreferencedFiles(): void {
    media.deleteUnreferencedFiles().catch(logError);
  }

  await sync.start();
  const sessionStartMs = clock.getNowMs();
  void outbox.flush();
  const fileCleanupTimer = setTimeout(deleteUnreferencedFiles, FILE_CLEANUP_DELAY_MS);
  const unsubscribes = [
    devices.networkType.subscribe((type) =>
      type ? resumeNetworking() : sync.status.markStale('unreachable'),
    ),
    // The operating system may suspend the listeners of a background app without an error.
    devices.isForeground.subscribe((isForeground) =>
      isForeground ? resumeNetworking() : sync.status.markConnecting(),
    ),
    sync.purges.subscribe(deleteUnreferencedFiles),
    watchUnsentTexts(store, devices.isForeground, devices.localNotifier),
  ];

  async function close(): Promise<void> {
    for (const unsubscribe of unsubscribes) unsubscribe();
    clearTimeout(fileCleanupTimer);
    outbox.stop();
    sync.stop();
    await store.close();
  }

  return {
    ...account,
    store,
    outbox,
    sync,
    media,
    runQuery: (query, argument) =>
      store.read((reader) => query.run({ store: reader, sessionStartMs, ...account }, argument)),
    close,
    async erase() {
      await close();
      await Promise.all([devices.databases.delete(fileName), media.deleteAllFiles()]);
    },
  };
}
