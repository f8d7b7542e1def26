import { useEffect, useState } from 'react';
import { useSession } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useSyncStatus } from '@/components/session/useSyncStatus';
import { getConversationId } from '@/domain/collections/texting';
import {
  getMessagePagedList,
  threadQuery,
  type ConversationKey,
  type ThreadItem,
} from '@/services/inbox/thread.queries';

const PAGE_SIZE = 30;

export interface ThreadState {
  items: ThreadItem[] | undefined;
  isError: boolean;
  /** The state of the texts that are older than those stored on this phone. */
  olderStatus: 'none' | 'loading' | 'offline' | 'failed';
  loadOlder(): void;
  retry(): void;
}

/** Pages through the stored texts, then through the server's older ones. */
export function useThread(
  { lineId, number }: ConversationKey,
  anchorMessageId: string | undefined,
): ThreadState {
  const { sync } = useSession();
  const { isOnline } = useSyncStatus();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const query = useLocalQuery(threadQuery, { lineId, number, limit, anchorMessageId });
  // The previous result stays on screen while `limit` grows, but never for another conversation.
  const thread =
    query.data?.conversationId === getConversationId(lineId, number) ? query.data : undefined;
  const serverBoundaryMs = thread?.serverBoundaryMs ?? null;

  useEffect(() => {
    if (serverBoundaryMs === null || !isOnline || hasLoadFailed) return;
    sync.loadOlderPage(getMessagePagedList({ lineId, number })).catch(() => setHasLoadFailed(true));
  }, [hasLoadFailed, isOnline, lineId, number, serverBoundaryMs, sync]);

  function getOlderStatus(): ThreadState['olderStatus'] {
    if (serverBoundaryMs === null) return 'none';
    if (!isOnline) return 'offline';
    return hasLoadFailed ? 'failed' : 'loading';
  }

  return {
    items: thread?.items,
    isError: query.isError,
    olderStatus: getOlderStatus(),
    loadOlder() {
      if (thread?.hasOlderStored) setLimit(thread.storedMessageCount + PAGE_SIZE);
    },
    retry() {
      setHasLoadFailed(false);
      query.refetch();
    },
  };
}
