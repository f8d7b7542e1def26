import { useEffect, useState } from 'react';
import type { LocalQuery } from '@/services/store/defineQuery';
import type { PagedList } from '@/services/sync/olderPages';
import { useSession } from './contexts';
import { useLocalQuery } from './useLocalQuery';
import { useIsStale } from './useSyncStatus';

export const PAGE_SIZE = 50;
const NO_FILTERS = {};

interface PagedSource extends Pick<PagedList, 'collection' | 'scopeId'> {
  /** Must keep its identity between renders. */
  filters?: PagedList['filters'];
}

interface Page {
  hasMoreStored: boolean;
  hasMoreOnServer: boolean;
}

export interface Paging {
  /** The state of the rows that are older than those stored on this phone. */
  olderRowsStatus: 'idle' | 'loading' | 'unavailable';
  loadMore(): void;
  retry(): void;
}

/** Pages through one scope of a windowed collection: first the stored rows, then the server's. */
export function usePagedQuery<Argument, Result extends Page | null>(
  query: LocalQuery<Argument, Result>,
  getArgument: (limit: number) => Argument,
  { collection, scopeId, filters = NO_FILTERS }: PagedSource,
): Paging & { data: Result | undefined; isError: boolean } {
  const { sync } = useSession();
  const isStale = useIsStale();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [fetchedPageCount, setFetchedPageCount] = useState(0);
  const [hasFetchFailed, setHasFetchFailed] = useState(false);
  const { data, currentData, isError, refetch } = useLocalQuery(query, getArgument(limit));
  const needsFetch = !!currentData && !currentData.hasMoreStored && currentData.hasMoreOnServer;
  const fetchStatus = isStale || hasFetchFailed ? 'unavailable' : 'loading';
  const olderRowsStatus = needsFetch ? fetchStatus : 'idle';

  useEffect(() => {
    if (olderRowsStatus !== 'loading') return;
    sync.loadOlderPage({ collection, scopeId, filters }).then(
      // A page can consist of deleted rows, which leaves `needsFetch` true.
      (hasMore) => {
        if (hasMore) setFetchedPageCount(fetchedPageCount + 1);
      },
      () => setHasFetchFailed(true),
    );
  }, [collection, fetchedPageCount, filters, olderRowsStatus, scopeId, sync]);

  return {
    data,
    isError,
    olderRowsStatus,
    loadMore() {
      if (currentData?.hasMoreStored) setLimit(limit + PAGE_SIZE);
    },
    retry() {
      setHasFetchFailed(false);
      refetch();
    },
  };
}
