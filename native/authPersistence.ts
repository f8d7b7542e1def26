import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { SecureStorage } from '@/services/auth/account';
import { secureStorage } from './secureStorage';

// Only the React Native build exports this function, and the package's types describe the browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecureStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(secureStorage);
