import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { DEV_PROJECT_ID, readDevAddresses, type DevAddresses } from '@/dev/addresses';
import { createDevPushSender } from '@/dev/standIns/push/devPushSender';
import { createDependencies, type Dependencies } from '@/functions/src/dependencies';
import { createDevSettings } from './devSettings';

/** The production dependencies on the emulators and stand-ins, with pushes sent to the fake. */
export function createDevDependencies(
  addresses: DevAddresses = readDevAddresses(),
  projectId = DEV_PROJECT_ID,
): Dependencies {
  // The Admin SDK takes these settings only from the environment.
  process.env.FIRESTORE_EMULATOR_HOST = `${addresses.host}:${addresses.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${addresses.host}:${addresses.ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const dependencies = createDependencies(
    initializeApp({ projectId }, randomUUID()),
    createDevSettings(addresses),
  );
  return { ...dependencies, pushSender: createDevPushSender(addresses) };
}
