import { getDraftValueKey } from '@/components/session/useDraft';
import { PAGE_SIZE } from '@/components/session/usePagedQuery';
import { useQueryPrefetch } from '@/components/session/useQueryPrefetch';
import {
  conversationDetailsQuery,
  threadQuery,
  type ConversationKey,
} from '@/services/inbox/thread.queries';
import { attachmentDraftQuery } from '@/services/media/attachmentDrafts';
import { localValueQuery } from '@/services/store/store.queries';
import { getTextDraftKey } from './TextComposer';

/** Returns a function that starts the queries with which a conversation opens. */
export function useConversationPrefetch(): (key: ConversationKey) => void {
  const prefetchQuery = useQueryPrefetch();
  return ({ lineId, number }) => {
    const draftKey = getTextDraftKey(number);
    prefetchQuery(conversationDetailsQuery, { lineId, number });
    prefetchQuery(threadQuery, { lineId, number, limit: PAGE_SIZE });
    prefetchQuery(localValueQuery, getDraftValueKey(draftKey));
    prefetchQuery(attachmentDraftQuery, draftKey);
  };
}
