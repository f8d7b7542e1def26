import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { readEnvironment } from '@/environment/environment';
import { authPersistence } from '@/native/authPersistence';
import { createNativeAdapters } from '@/native/createNativeAdapters';
import { createFirebaseClients } from '@/native/firebaseClients';
import { createFirebaseBackend } from '@/services/firebase/firebaseBackend';

const environment = readEnvironment();
const backend = createFirebaseBackend(createFirebaseClients(environment, authPersistence));

registerRootComponent(createApp(environment, backend, createNativeAdapters(environment)));
