import { useLocalQuery } from '@/components/session/useLocalQuery';
import { conversationCountQuery } from '@/services/inbox/inbox.queries';

export function useInboxBadgeCount(): number {
  return useLocalQuery(conversationCountQuery, { filter: 'unread', lineId: null }).data ?? 0;
}
