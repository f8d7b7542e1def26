import { useEffect, useState } from 'react';
import { useSession } from '@/components/session/contexts';
import { useLocalQuery, type LocalQueryState } from '@/components/session/useLocalQuery';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { timelineQuery, type Timeline } from '@/services/customers/timeline.queries';
import type { PagedList } from '@/services/sync/olderPages';

const PAGE_SIZE = 40;

interface TimelineState extends LocalQueryState<Timeline> {
  /** The state of the texts and calls that are older than the phone's copy. */
  olderStatus: 'complete' | 'loading' | 'offline' | 'failed';
  loadNextPage(): void;
  retryOlderPages(): void;
}

/** Reads the timeline page by page, and fetches the older texts and calls that belong in it. */
export function useTimeline(customerId: string): TimelineState {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [failedLists, setFailedLists] = useState<PagedList[] | null>(null);
  const query = useLocalQuery(timelineQuery, { customerId, limit });
  const lists = query.data?.incompleteLists;

  function getOlderStatus(): TimelineState['olderStatus'] {
    if (!lists?.length) return 'complete';
    if (!isOnline) return 'offline';
    return lists === failedLists ? 'failed' : 'loading';
  }
  const olderStatus = getOlderStatus();

  useEffect(() => {
    if (!lists || olderStatus !== 'loading') return;
    Promise.all(lists.map((list) => sync.loadOlderPage(list))).catch(() => setFailedLists(lists));
  }, [lists, olderStatus, sync]);

  return {
    ...query,
    olderStatus,
    loadNextPage() {
      if (query.currentData?.hasMore) setLimit(limit + PAGE_SIZE);
    },
    retryOlderPages: () => setFailedLists(null),
  };
}
