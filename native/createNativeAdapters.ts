import { randomUUID } from 'expo-crypto';
import type { Environment } from '@/environment/environment';
import type { Adapters } from '@/services/adapters';
import { registerBackgroundTask } from './backgroundTask';
import { createCallDevices } from './calls/createCallDevices';
import { databaseFiles } from './databaseFiles';
import { watchForegroundState } from './foregroundState';
import { localNotifier } from './localNotifier';
import { createMediaDevices } from './media/createMediaDevices';
import { watchNetwork } from './network';
import { createPushDevices } from './push/createPushDevices';
import { secureStorage } from './secureStorage';
import { createNativeViews } from './views/createNativeViews';

export function createNativeAdapters(environment: Environment): Adapters {
  return {
    devices: {
      databases: databaseFiles,
      secureStorage,
      ...watchNetwork(environment.serverUrl),
      isForeground: watchForegroundState(),
      localNotifier,
      media: createMediaDevices(),
      push: createPushDevices(),
      registerBackgroundTask,
      createId: randomUUID,
    },
    callDevices: createCallDevices(),
    views: createNativeViews(environment),
  };
}
