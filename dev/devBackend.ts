import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { parseEnvironment, type Environment } from '@/environment/environment';
import type { Backend } from '@/services/backend';
import { createFirebaseBackend, type FirebaseClients } from '@/services/firebase/firebaseBackend';
import { DEV_PROJECT_ID, type DevAddresses } from './addresses';

export function createDevEnvironment(addresses: DevAddresses): Environment {
  return parseEnvironment({
    EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEV_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: 'emulator',
    EXPO_PUBLIC_SERVER_URL: addresses.serverUrl,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: addresses.standInsUrl,
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  });
}

/** The production backend adapter, pointed at the emulators. */
export function createEmulatorBackend(
  clients: FirebaseClients,
  { host, ports }: DevAddresses,
): Backend {
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return createFirebaseBackend({
    ...clients,
    createAuth() {
      const auth = clients.createAuth();
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
      return auth;
    },
  });
}
