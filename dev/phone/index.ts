import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { getDevAddresses } from '@/dev/addresses';
import { createDevEnvironment, createEmulatorBackend } from '@/dev/devBackend';
import { authPersistence } from '@/native/authPersistence';
import { createNativeAdapters } from '@/native/createNativeAdapters';
import { createFirebaseClients } from '@/native/firebaseClients';

// `npm run dev` sets both variables for Metro.
const addresses = getDevAddresses(
  String(process.env.EXPO_PUBLIC_DEV_HOST),
  Number(process.env.EXPO_PUBLIC_DEV_PORT_BASE),
);
const environment = createDevEnvironment(addresses);
const backend = createEmulatorBackend(
  createFirebaseClients(environment, authPersistence),
  addresses,
);

registerRootComponent(createApp(environment, backend, createNativeAdapters(environment)));
