import type { AuthService } from '@/services/auth/auth.service';
import type { Session } from '@/services/auth/session';
import type { Unsubscribe } from '@/services/common/Emitter';
import { logError } from '@/services/common/logError';
import { observeValue } from '@/services/common/ObservableValue';

/** Runs `listener` once a session is open, and after each change to its calls. */
export function watchStoredCalls(
  auth: AuthService,
  listener: (session: Session) => Promise<void>,
): Unsubscribe {
  let unsubscribeFromStore: Unsubscribe | undefined;
  const unsubscribeFromSession = observeValue(auth.session, (session) => {
    unsubscribeFromStore?.();
    if (!session) return;
    listener(session).catch(logError);
    unsubscribeFromStore = session.store.changes.subscribe((tables) => {
      if (tables.includes('calls')) listener(session).catch(logError);
    });
  });
  return () => {
    unsubscribeFromSession();
    unsubscribeFromStore?.();
  };
}
