import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices, useSession } from '@/components/session/contexts';
import { useNow } from '@/components/session/useNow';
import { useSyncStatus } from '@/components/session/useSyncStatus';
import { getLegKey, type Leg } from '@/domain/visits/locations';
import type { ApiClient } from '@/services/api/apiClient';
import type { Session } from '@/services/auth/session';
import { DriveCache, type DriveCacheState } from '@/services/schedule/DriveCache';

const cachesBySession = new WeakMap<Session, DriveCache>();

/** Loads `legs`, and returns every known drive. A leg that failed is requested again each minute. */
export function useDrives(legs: Leg[]): DriveCacheState {
  const cache = getDriveCache(useSession(), useServices().api);
  const { isOnline } = useSyncStatus();
  const nowMs = useNow();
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
