import type { ApiClient } from './api/apiClient';
import type { Unsubscribe } from './common/Emitter';
import type { RemoteSource } from './sync/remoteSource';

/** Everything that the app needs from the server. */
export interface Backend {
  api: ApiClient;
  remote: RemoteSource;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Reports `session_expired` or `access_revoked` when a request is refused with that code. */
  onSessionError(listener: (errorCode: string) => void): Unsubscribe;
}
