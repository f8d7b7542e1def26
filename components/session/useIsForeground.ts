import { useSyncExternalStore } from 'react';
import { useServices } from './contexts';

export function useIsForeground(): boolean {
  const { isForeground } = useServices().devices;
  return useSyncExternalStore(isForeground.subscribe, isForeground.get);
}
