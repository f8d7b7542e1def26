import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useSession } from './contexts';
import { useAppSelector } from './state/reduxStore';

interface SyncSummary {
  isOnline: boolean;
  /** The stored data may be behind the server's. */
  isStale: boolean;
  /** False until the first sync has finished, while an empty list means "loading". */
  isLoaded: boolean;
}

export function useSyncStatus(): SyncSummary {
  return useAppSelector(
    ({ connectivity: { isOnline, sync } }) => ({
      isOnline,
      isStale: !isOnline || sync.state === 'stale',
      isLoaded: sync.lastSyncedAtMs !== null,
    }),
    shallowEqual,
  );
}

/** Returns the handler for pull to refresh. */
export function useRefresh(): () => Promise<void> {
  const { outbox, sync } = useSession();
  return useCallback(() => {
    void outbox.flush();
    return sync.reconnect();
  }, [outbox, sync]);
}
