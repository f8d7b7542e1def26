import { useQueryPrefetch } from '@/components/session/useQueryPrefetch';
import { boardContentQuery } from '@/services/board/board.queries';
import { CONVERSATION_PAGE_SIZE, conversationListQuery } from '@/services/inbox/inbox.queries';

/** Returns a function that starts the query with which a tab first opens. */
export function useTabPrefetch(): (routeName: string) => void {
  const prefetchQuery = useQueryPrefetch();
  return (routeName) => {
    if (routeName === 'Inbox') {
      prefetchQuery(conversationListQuery, {
        lineId: null,
        filter: 'all',
        limit: CONVERSATION_PAGE_SIZE,
      });
    } else if (routeName === 'Board') {
      prefetchQuery(boardContentQuery, { boardId: null, filter: {}, limitByStageId: {} });
    }
  };
}
