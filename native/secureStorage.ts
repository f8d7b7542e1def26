import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '@/services/auth/account';

// A call is answered on the lock screen, where the default protection class is unreadable.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase's keys contain `:` and `[`, which SecureStore rejects. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
};
