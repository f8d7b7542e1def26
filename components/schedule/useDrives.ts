import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices, useSession } from '@/components/session/contexts';
import { SECOND_MS } from '@/domain/time';
import { getLegKey, type Leg } from '@/domain/visits/locations';
import type { ApiClient } from '@/services/api/apiClient';
import type { Session } from '@/services/auth/session';
import { observeValue } from '@/services/common/ObservableValue';
import { DriveCache, type DriveCacheState } from '@/services/schedule/DriveCache';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

const cachesBySession = new WeakMap<Session, DriveCache>();

/** Loads `legs`, and returns every known drive. A leg that failed is requested again later. */
export function useDrives(legs: Leg[]): DriveCacheState {
  const { api, devices } = useServices();
  const cache = getDriveCache(useSession(), api);
  const legsKey = legs.map(getLegKey).join();
  const loadLegs = useEffectEvent(() => {
    if (devices.networkType.get() !== null) void cache.loadLegs(legs);
  });
  // The connection and the timer are not React state, so the caller renders only for new drives.
  useEffect(() => {
    const unsubscribe = observeValue(devices.networkType, () => loadLegs());
    const retryTimer = setInterval(() => loadLegs(), RETRY_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(retryTimer);
    };
  }, [devices, legsKey]);
  return useSyncExternalStore(cache.state.subscribe, cache.state.get);
}

function getDriveCache(session: Session, api: ApiClient): DriveCache {
  const cache = cachesBySession.get(session) ?? new DriveCache(api);
  cachesBySession.set(session, cache);
  return cache;
}
