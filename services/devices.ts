import type { SecureStorage } from './auth/account';
import type { Observable } from './common/ObservableValue';
import type { MediaDevices } from './media/mediaDevices';
import type { LocalNotifier } from './outbox/unsentTextReminder';
import type { PushDevices } from './push/pushDevices';
import type { DatabaseFiles } from './store/sqlDatabase';

/** Everything that the services need from the phone. An entry file hands in the adapters. */
export interface Devices {
  databases: DatabaseFiles;
  secureStorage: SecureStorage;
  /** The type of the network in use, such as `wifi`; null while the server cannot be reached. */
  networkType: Observable<string | null>;
  /** False if no request can leave the phone. On a weak signal, true while `networkType` is null. */
  hasNetworkLink(): boolean;
  isForeground: Observable<boolean>;
  localNotifier: LocalNotifier;
  media: MediaDevices;
  push: PushDevices;
  /** Has the operating system run `task` from time to time. Must be called at entry scope. */
  registerBackgroundTask(task: () => Promise<void>): void;
  /** Returns a random lowercase UUID. */
  createId(): string;
}
