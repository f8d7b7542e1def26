import { randomUUID } from 'node:crypto';
import { createNativeViews } from '@/native/views/createNativeViews';
import { ObservableValue } from '@/services/common/ObservableValue';
import { createFakeCallDevices } from '@/tests/support/calls/fakeCallDevices';
import { InMemoryMediaDevices } from '@/tests/support/media/InMemoryMediaDevices';
import { TestDatabaseFiles } from '@/tests/support/testDatabase';

const CUSTOMERS_CSV = 'Name,Phone\nAda Reyes,512-555-0101\nBo Lund,12\n';

/** Real SQLite and the real native views. Every other device is in memory. */
export function createTestAdapters() {
  return {
    devices: {
      databases: new TestDatabaseFiles(),
      secureStorage: createSecureStorage(),
      networkType: new ObservableValue<string | null>('wifi'),
      hasNetworkLink: () => true,
      isForeground: new ObservableValue(true),
      localNotifier: { schedule: async () => {}, cancel: async () => {} },
      media: Object.assign(new InMemoryMediaDevices(), {
        listDeniedPermissions: jest.fn().mockResolvedValue([]),
        pickFiles: jest.fn().mockResolvedValue([]),
        takeInterruptedFiles: jest.fn().mockResolvedValue([]),
        readDocument: async () => ({ name: 'customers.csv', bytes: Buffer.from(CUSTOMERS_CSV) }),
      }),
      push: createPushDevices(),
      registerBackgroundTask: () => {},
      createId: randomUUID,
    },
    callDevices: createFakeCallDevices(),
    views: createNativeViews({ mapboxAccessToken: 'pk.test' }),
  };
}

function createSecureStorage() {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key: string) => valuesByKey.get(key) ?? null,
    setItem: async (key: string, value: string) => void valuesByKey.set(key, value),
    removeItem: async (key: string) => void valuesByKey.delete(key),
  };
}

function createPushDevices() {
  return {
    gateway: {
      register: async () => ({ platform: 'android', token: 'token' }),
      onReceive: () => {},
      onTokenChange: () => {},
    },
    notificationCenter: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      onTap: () => {},
      setForegroundFilter: () => {},
      listPresented: async () => [],
      setBadgeCount: async () => {},
    },
  };
}
