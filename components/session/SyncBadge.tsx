import type { ReactElement } from 'react';
import { StaleBadge } from '@/components/common/indicators/StaleBadge';
import { useAppSelector } from './state/reduxStore';
import { useFormatters } from './useFormatters';
import { useIsStale } from './useSyncStatus';

/** The stale badge with the time of the last sync. Renders nothing while the data is current. */
export function SyncBadge({ isOnHeader }: { isOnHeader?: boolean }): ReactElement | null {
  const isStale = useIsStale();
  const lastSyncedAtMs = useAppSelector((state) => state.connectivity.sync.lastSyncedAtMs);
  const { formatListTime } = useFormatters();
  if (!isStale) return null;
  return (
    <StaleBadge
      isOnHeader={isOnHeader}
      time={lastSyncedAtMs === null ? undefined : formatListTime(lastSyncedAtMs)}
    />
  );
}
