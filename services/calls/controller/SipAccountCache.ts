import { sipAccountSchema, type SipAccount } from '@/domain/calls/sipAccount';
import type { SecureStorage } from '@/services/auth/account';
import type { CallBackend } from '@/services/calls/callBackend';
import { logError } from '@/services/common/logError';

const STORAGE_KEY = 'sip_account';

/**
 * Keeps the SIP account in secure storage, so that a phone started by a ring push can answer
 * before its sign-in has loaded and without a request to our server.
 */
export class SipAccountCache {
  constructor(
    private readonly storage: SecureStorage,
    private readonly backend: CallBackend,
  ) {}

  /** Returns the stored account, else the server's. Null if voice is not configured. */
  async load(): Promise<SipAccount | null> {
    return (await this.readStoredAccount()) ?? this.refresh();
  }

  async refresh(): Promise<SipAccount | null> {
    const account = await this.backend.fetchSipAccount();
    const shouldStore = account !== null && this.backend.signIn.get().status !== 'signed_out';
    const write = shouldStore
      ? this.storage.setItem(STORAGE_KEY, JSON.stringify(account))
      : this.clear();
    write.catch(logError);
    return account;
  }

  clear(): Promise<void> {
    return this.storage.removeItem(STORAGE_KEY);
  }

  private async readStoredAccount(): Promise<SipAccount | null> {
    try {
      const json = await this.storage.getItem(STORAGE_KEY);
      return json === null ? null : sipAccountSchema.parse(JSON.parse(json));
    } catch (error) {
      // The keychain is unreadable between a restart and the first unlock.
      logError(error);
      return null;
    }
  }
}
