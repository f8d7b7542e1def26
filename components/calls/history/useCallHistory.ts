import { useEffect, useMemo, useState } from 'react';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useSyncStatus } from '@/components/session/useSyncStatus';
import {
  callHistoryQuery,
  type CallEntry,
  type CallFilter,
  type CallHistory,
} from '@/services/calls/calls.queries';

const PAGE_SIZE = 50;

interface CallHistoryState {
  entries: CallEntry[] | undefined;
  isError: boolean;
  /** The state of the calls that are older than those stored on this phone. */
  olderCalls: 'none' | 'loading' | 'unavailable';
  loadMore(): void;
  retry(): void;
}

/** Pages through the stored calls, then through the server's older ones. */
export function useCallHistory(lineId: string | null, filter: CallFilter): CallHistoryState {
  const { sync } = useSession();
  const { myLines } = useWorkspace();
  const { isOnline } = useSyncStatus();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [loadedPageCount, setLoadedPageCount] = useState(0);
  const [failedHistory, setFailedHistory] = useState<CallHistory | null>(null);
  const lineIds = useMemo(
    () => (lineId ? [lineId] : myLines.map(({ id }) => id)),
    [lineId, myLines],
  );
  const { data, currentData, isError, refetch } = useLocalQuery(callHistoryQuery, {
    lineIds,
    filter,
    limit,
  });

  const needsOlderCalls =
    !!currentData && currentData.entries.length < limit && currentData.incompleteLineIds.length > 0;
  const canLoad = isOnline && failedHistory !== currentData;

  useEffect(() => {
    if (!needsOlderCalls || !canLoad) return;
    let isCurrent = true;
    const pages = currentData.incompleteLineIds.map((scopeId) =>
      sync.loadOlderPage({ collection: 'calls', scopeId, filters: {} }),
    );
    Promise.all(pages).then(
      // A page with no call that matches `filter` leaves the query's result unchanged.
      (hasMoreByLine) =>
        isCurrent && hasMoreByLine.includes(true) && setLoadedPageCount(loadedPageCount + 1),
      () => setFailedHistory(currentData),
    );
    return () => {
      isCurrent = false;
    };
  }, [canLoad, currentData, loadedPageCount, needsOlderCalls, sync]);

  const pendingState = canLoad ? 'loading' : 'unavailable';
  return {
    entries: data?.entries,
    isError,
    olderCalls: needsOlderCalls ? pendingState : 'none',
    loadMore() {
      if (currentData?.entries.length === limit) setLimit(limit + PAGE_SIZE);
    },
    retry() {
      setFailedHistory(null);
      refetch();
    },
  };
}
