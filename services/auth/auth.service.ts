import type { z } from 'zod';
import { requestSignInCode, verifySignInCode } from '@/domain/requests/auth';
import { HOUR_MS } from '@/domain/time';
import { getErrorCode } from '@/services/api/apiClient';
import { ObservableValue } from '@/services/common/ObservableValue';
import { SerialQueue } from '@/services/common/SerialQueue';
import { logError } from '@/services/common/logError';
import { deleteAccount, loadAccount, saveAccount } from './account';
import { openSession, type Session, type SessionDependencies } from './session';

const CUSTOM_TOKEN_LIFETIME_MS = HOUR_MS;

type Credentials = z.output<typeof verifySignInCode.output>;

interface VerifiedCode {
  email: string;
  code: string;
  credentials: Credentials;
  expiresAtMs: number;
}

export interface AuthState {
  /** `unavailable`: the stored sign-in or database could not be read. The user is still signed in. */
  status: 'restoring' | 'unavailable' | 'signed_out' | 'signed_in';
  /** Why the session is unavailable, or why it ended without the user asking. */
  errorCode: string | null;
}

export const INITIAL_AUTH_STATE: AuthState = { status: 'restoring', errorCode: null };

/** Signs the user in and out, and owns the current session. */
export class AuthService {
  readonly state = new ObservableValue(INITIAL_AUTH_STATE);
  readonly session = new ObservableValue<Session | null>(null);
  private readonly transitions = new SerialQueue();
  private readonly signOutTasks: (() => Promise<void>)[] = [];
  private isSigningOut = false;
  /** The server accepts a code once, so its response is kept until the sign-in succeeds. */
  private verifiedCode: VerifiedCode | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    dependencies.backend.onSessionError((errorCode) => {
      // An expiry would keep the database that the sign-out is about to erase.
      if (!this.isSigningOut) this.endSession(errorCode).catch(logError);
    });
    dependencies.devices.isForeground.subscribe(() => void this.restoreSession());
  }

  /** Resolves with the session, opening the stored one if necessary; null if there is none. */
  restoreSession(): Promise<Session | null> {
    return this.transitions.run(async () => {
      const { status } = this.state.get();
      if (status === 'restoring' || status === 'unavailable') await this.openStoredSession();
      return this.session.get();
    });
  }

  async requestCode(email: string): Promise<void> {
    await this.dependencies.backend.api.send(requestSignInCode, { email });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { backend, devices } = this.dependencies;
    const { token, user_id, org_id } = await this.verifyCode(email, code);
    await this.transitions.run(async () => {
      await backend.signIn(token);
      await saveAccount(devices.secureStorage, { userId: user_id, orgId: org_id });
      this.verifiedCode = null;
      await this.openStoredSession();
    });
  }

  /** Registers work that must run at sign-out, while requests are still authenticated. */
  addSignOutTask(task: () => Promise<void>): void {
    this.signOutTasks.push(task);
  }

  /** Removes the user's data from the phone, unsent work included. */
  async signOut(): Promise<void> {
    this.isSigningOut = true;
    await Promise.all(this.signOutTasks.map((task) => task().catch(logError)));
    this.isSigningOut = false;
    await this.endSession(null);
  }

  private async verifyCode(email: string, code: string): Promise<Credentials> {
    const { backend, clock } = this.dependencies;
    const previous = this.verifiedCode;
    const nowMs = clock.getNowMs();
    if (previous?.email === email && previous.code === code && nowMs < previous.expiresAtMs) {
      return previous.credentials;
    }
    const credentials = await backend.api.send(verifySignInCode, { email, code });
    this.verifiedCode = { email, code, credentials, expiresAtMs: nowMs + CUSTOM_TOKEN_LIFETIME_MS };
    return credentials;
  }

  private async openStoredSession(): Promise<void> {
    try {
      const account = await loadAccount(this.dependencies.devices.secureStorage);
      this.session.set(account && (await openSession(account, this.dependencies)));
      this.state.set({ status: account ? 'signed_in' : 'signed_out', errorCode: null });
    } catch (error) {
      logError(error);
      this.state.set({ status: 'unavailable', errorCode: getErrorCode(error) });
    }
  }

  private endSession(errorCode: string | null): Promise<void> {
    const { backend, devices } = this.dependencies;
    return this.transitions.run(async () => {
      const session = this.session.get();
      if (!session) return;
      this.state.set({ status: 'signed_out', errorCode });
      this.session.set(null);
      try {
        // An expired sign-in keeps the database, so the outbox is sent after the next sign-in.
        await (errorCode === 'session_expired' ? session.close() : session.erase());
      } finally {
        await deleteAccount(devices.secureStorage);
        await backend.signOut();
      }
    });
  }
}
