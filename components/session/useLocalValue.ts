import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import { localValueQuery } from '@/services/store/store.queries';
import { useSession } from './contexts';
import { showErrorToast } from './errorText';
import { useLocalQuery } from './useLocalQuery';

/** A JSON value that stays on this phone. It is undefined while loading or paused, and null when unset. */
export function useLocalValue<Value>(
  key: string,
  { isPaused = false } = {},
): [Value | null | undefined, (value: Value | null) => Promise<void>] {
  const { store } = useSession();
  const { currentData } = useLocalQuery(localValueQuery, isPaused ? skipToken : key);
  const setValue = useCallback(
    (value: Value | null) =>
      store.write((writer) => writer.setLocalValue(key, value)).catch(showErrorToast),
    [store, key],
  );
  return [currentData as Value | null | undefined, setValue];
}
