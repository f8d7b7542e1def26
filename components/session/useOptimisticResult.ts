import { lruMemoize } from '@reduxjs/toolkit';
import { startTransition, useCallback, useOptimistic } from 'react';
import { useAppStore } from './state/reduxStore';

type ShowChange<Result> = (
  applyChange: (result: Result) => Result,
  write: Promise<unknown>,
) => void;

/**
 * Lets a screen show a change to `storedResult` in the next frame, while `write` still waits for the
 * disk or a sync. The stored result takes over once it is read again, so a failed write reverts.
 * `applyChange` must accept a result that already has the change.
 */
export function useOptimisticResult<Result>(storedResult: Result): [Result, ShowChange<Result>] {
  const { waitForQueries } = useAppStore();
  const [result, updateResult] = useOptimistic(storedResult);
  const showChange = useCallback<ShowChange<Result>>(
    (applyChange, write) =>
      startTransition(async () => {
        // React applies the change on every render, and a list treats each new array as new data.
        updateResult(lruMemoize(applyChange));
        await write;
        await waitForQueries();
      }),
    [updateResult, waitForQueries],
  );
  return [result, showChange];
}
