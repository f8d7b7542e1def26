import { signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
import { DomainError } from '@/domain/errors';
import type { ApiRequest } from '@/domain/requests/defineRequest';
import { UnreachableError, getErrorCode, isSessionError } from '@/services/api/apiClient';
import type { Backend } from '@/services/backend';
import { Emitter } from '@/services/common/Emitter';
import { convertFirebaseError, hasFirebaseCode } from './firebaseErrors';
import { createFirestoreSource } from './firestoreSource';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface FirebaseClients {
  firestore: Firestore;
  functions: Functions;
  /**
   * Called on first use, after the stored account has been read. If Auth started while secure
   * storage is unreadable, it would fall back to memory and report that nobody is signed in.
   */
  createAuth(): Auth;
}

export function createFirebaseBackend({
  firestore,
  functions,
  createAuth,
}: FirebaseClients): Backend {
  const sessionErrors = new Emitter<string>();
  let auth: Auth | null = null;
  let isTokenRejected = false;

  function getAuth(): Auth {
    auth ??= createAuth();
    return auth;
  }

  /** The Functions SDK sends a request without a token when the refresh fails, so refresh first. */
  async function refreshIdToken(): Promise<void> {
    await getAuth().authStateReady();
    const user = getAuth().currentUser;
    if (!user)
      throw new DomainError('session_expired', 'Firebase Authentication has no current user');
    await user.getIdToken(isTokenRejected);
    isTokenRejected = false;
  }

  async function callFunction(
    { name, access, timeoutMs }: ApiRequest,
    input: unknown,
  ): Promise<unknown> {
    if (access !== 'public') await refreshIdToken();
    const callApi = httpsCallable(functions, 'api', { timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS });
    try {
      // The SDK encodes `undefined` as null, which would clear a field that the input leaves out.
      return (await callApi(JSON.parse(JSON.stringify({ name, input })))).data;
    } catch (error) {
      // A wrong clock can make the SDK keep an expired token.
      if (hasFirebaseCode(error, 'functions/unauthenticated')) isTokenRejected = true;
      throw error;
    }
  }

  return {
    remote: createFirestoreSource(firestore),
    onSessionError: sessionErrors.subscribe,
    api: {
      async send(request, input) {
        try {
          return request.output.parse(
            await awaitResponse(callFunction(request, input), request.name, request.timeoutMs),
          );
        } catch (error) {
          if (isSessionError(error)) sessionErrors.emit(getErrorCode(error));
          throw error;
        }
      },
    },
    async signIn(customToken) {
      await awaitResponse(signInWithCustomToken(getAuth(), customToken), 'signInWithCustomToken');
    },
    signOut: () => signOut(getAuth()),
  };
}

function awaitResponse<Result>(
  response: Promise<Result>,
  requestName: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new UnreachableError(`${requestName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    response
      .then(resolve, (error) => reject(convertFirebaseError(error, requestName)))
      .finally(() => clearTimeout(timer));
  });
}
