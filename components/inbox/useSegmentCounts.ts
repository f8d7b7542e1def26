import { useLocalQuery } from '@/components/session/useLocalQuery';
import { unreturnedCallCountQuery } from '@/services/calls/calls.queries';
import { unreadChatCountQuery } from '@/services/chat/chat.queries';
import { conversationCountQuery } from '@/services/inbox/inbox.queries';

export const SEGMENTS = ['texts', 'calls', 'chats'] as const;

export type Segment = (typeof SEGMENTS)[number];

/** Counts unread conversations, unreturned calls and unread chats. A null `lineId` covers every line. */
export function useSegmentCounts(lineId: string | null): Record<Segment, number> {
  return {
    texts: useLocalQuery(conversationCountQuery, { filter: 'unread', lineId }).data ?? 0,
    calls: useLocalQuery(unreturnedCallCountQuery, { lineId }).data ?? 0,
    chats: useLocalQuery(unreadChatCountQuery).data ?? 0,
  };
}
