import { z } from 'zod';

const ACCOUNT_KEY = 'account';

const accountSchema = z.object({ userId: z.string(), orgId: z.string() });

export type Account = z.output<typeof accountSchema>;

/** Encrypted storage that stays readable while the phone is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Firebase Authentication contacts its server before it reports the restored user, which can take
 * a minute on a weak signal. This record lets the app open its database without waiting.
 */
export async function loadAccount(storage: SecureStorage): Promise<Account | null> {
  const json = await storage.getItem(ACCOUNT_KEY);
  return json === null ? null : accountSchema.parse(JSON.parse(json));
}

export function saveAccount(storage: SecureStorage, account: Account): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteAccount(storage: SecureStorage): Promise<void> {
  return storage.removeItem(ACCOUNT_KEY);
}
