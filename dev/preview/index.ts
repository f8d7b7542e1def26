import './configureRendering';
import './databaseImport';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createApp } from '@/app/createApp';
import { createDevEnvironment, createEmulatorBackend } from '@/dev/devBackend';
import { createFirebaseClients } from '@/native/firebaseClients';
import { waitUntilUnlocked } from './calls/LockScreen';
import { createPreviewAdapters } from './createPreviewAdapters';
import { previewAddresses } from './previewAddresses';

const environment = createDevEnvironment(previewAddresses);
const backend = createEmulatorBackend(
  createFirebaseClients(environment, browserLocalPersistence),
  previewAddresses,
);

const App = createApp(environment, backend, createPreviewAdapters(environment));
void waitUntilUnlocked().then(() => registerRootComponent(App));
