import { useCallback } from 'react';
import { useSession } from './contexts';
import { useAppSelector } from './state/reduxStore';

export function useIsOnline(): boolean {
  return useAppSelector(({ connectivity }) => connectivity.isOnline);
}

/** For list rows: only a row with `isQueued` renders again when the connection changes. */
export function useIsWaitingForSignal(isQueued: boolean): boolean {
  return useAppSelector(({ connectivity }) => isQueued && !connectivity.isOnline);
}

/** True while the stored data may be behind the server's. */
export function useIsStale(): boolean {
  return useAppSelector(
    ({ connectivity: { isOnline, sync } }) => !isOnline || sync.state === 'stale',
  );
}

/** True while teammates' changes arrive as they happen. False while reconnecting. */
export function useIsLive(): boolean {
  return useAppSelector(({ connectivity }) => connectivity.sync.state === 'live');
}

/** False until the first sync has finished, while an empty list means "loading". */
export function useIsLoaded(): boolean {
  return useAppSelector(({ connectivity }) => connectivity.sync.lastSyncedAtMs !== null);
}

/** Returns the handler for pull to refresh. */
export function useRefresh(): () => Promise<void> {
  const { outbox, sync } = useSession();
  return useCallback(() => {
    void outbox.flush();
    return sync.reconnect();
  }, [outbox, sync]);
}
