import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices, useSession } from '@/components/session/contexts';
import { useNow } from '@/components/session/useNow';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { SECOND_MS } from '@/domain/time';
import { getLegKey, type Leg } from '@/domain/visits/locations';
import type { ApiClient } from '@/services/api/apiClient';
import type { Session } from '@/services/auth/session';
import { DriveCache, type DriveCacheState } from '@/services/schedule/DriveCache';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

const cachesBySession = new WeakMap<Session, DriveCache>();

/** Loads `legs`, and returns every known drive. A leg that failed is requested again later. */
export function useDrives(legs: Leg[]): DriveCacheState {
  const cache = getDriveCache(useSession(), useServices().api);
  const isOnline = useIsOnline();
  const nowMs = useNow(RETRY_INTERVAL_MS);
  const legsKey = legs.map(getLegKey).join();
  const loadLegs = useEffectEvent(() => cache.loadLegs(legs));
  useEffect(() => {
    if (isOnline) void loadLegs();
  }, [isOnline, legsKey, nowMs]);
  return useSyncExternalStore(cache.state.subscribe, cache.state.get);
}

function getDriveCache(session: Session, api: ApiClient): DriveCache {
  const cache = cachesBySession.get(session) ?? new DriveCache(api);
  cachesBySession.set(session, cache);
  return cache;
}
