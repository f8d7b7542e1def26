import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Environment } from '@/environment/environment';
import type { FirebaseClients } from '@/services/firebase/firebaseBackend';

export function createFirebaseClients(
  environment: Environment,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(environment.firebase);
  return {
    firestore: getFirestore(app),
    functions: getFunctions(app),
    createAuth: () => initializeAuth(app, { persistence }),
  };
}
