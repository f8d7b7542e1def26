import { useSyncExternalStore } from 'react';
import { useServices } from '@/components/session/contexts';
import type { CallState } from '@/services/calls/callState';

export function useCallState(): CallState {
  const { state } = useServices().calls.controller;
  return useSyncExternalStore(state.subscribe, state.get);
}
