import './configureRendering';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createApp } from '@/app/createApp';
import { createDevEnvironment, createEmulatorBackend } from '@/dev/devBackend';
import { createFirebaseClients } from '@/native/firebaseClients';
import { createPreviewAdapters } from './createPreviewAdapters';
import { previewAddresses } from './previewAddresses';

const environment = createDevEnvironment(previewAddresses);
const backend = createEmulatorBackend(
  createFirebaseClients(environment, browserLocalPersistence),
  previewAddresses,
);

registerRootComponent(createApp(environment, backend, createPreviewAdapters(environment)));
