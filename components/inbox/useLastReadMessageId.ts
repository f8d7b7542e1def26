import { useDocument } from '@/components/session/useLocalQuery';
import { getConversationId } from '@/domain/collections/texting';

/** The `last_read_message_id` of a text that is sent from outside its conversation's screen. */
export function useLastReadMessageId(lineId: string | null, number: string | null): string | null {
  const conversationId = lineId && number ? getConversationId(lineId, number) : null;
  return useDocument('conversations', conversationId)?.last_inbound_message_id ?? null;
}
