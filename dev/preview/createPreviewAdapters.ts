import { randomUUID } from 'expo-crypto';
import { MINUTE_MS } from '@/domain/time';
import type { Environment } from '@/environment/environment';
import { watchForegroundState } from '@/native/foregroundState';
import { watchNetwork } from '@/native/network';
import type { Adapters } from '@/services/adapters';
import { createPreviewCallDevices } from './calls/createPreviewCallDevices';
import { addDatabaseFaults } from './databaseFaults';
import { createPreviewMediaDevices } from './media/createPreviewMediaDevices';
import { previewDatabaseFiles } from './previewDatabaseFiles';
import { createPreviewPushDevices } from './push/createPreviewPushDevices';
import { createPreviewViews } from './views/createPreviewViews';

const BACKGROUND_TASK_INTERVAL_MS = 15 * MINUTE_MS;

/** The real adapters where their libraries run in a browser, and stand-ins for the rest. */
export function createPreviewAdapters(environment: Environment): Adapters {
  return {
    devices: {
      databases: addDatabaseFaults(previewDatabaseFiles),
      secureStorage: {
        getItem: async (key) => localStorage.getItem(key),
        setItem: async (key, value) => localStorage.setItem(key, value),
        removeItem: async (key) => localStorage.removeItem(key),
      },
      ...watchNetwork(environment.serverUrl),
      isForeground: watchForegroundState(),
      localNotifier: {
        schedule: async (notification) =>
          localStorage.setItem(`notification:${notification.id}`, JSON.stringify(notification)),
        cancel: async (id) => localStorage.removeItem(`notification:${id}`),
      },
      media: createPreviewMediaDevices(),
      push: createPreviewPushDevices(),
      registerBackgroundTask: (task) => void setInterval(task, BACKGROUND_TASK_INTERVAL_MS),
      createId: randomUUID,
    },
    callDevices: createPreviewCallDevices(),
    views: createPreviewViews(),
  };
}
