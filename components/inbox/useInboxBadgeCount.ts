import { useSegmentCounts } from './useSegmentCounts';

export function useInboxBadgeCount(): number {
  const { texts, calls, chats } = useSegmentCounts(null);
  return texts + calls + chats;
}
