import { useEffect, useRef } from 'react';
import { useCommand } from '@/components/session/useCommand';
import { useIsOnScreen } from '@/components/session/useIsOnScreen';
import { markConversationRead } from '@/domain/commands/texting/conversationCommands';
import type { Conversation } from '@/domain/documents';

/** Marks `conversation` as read while it is on screen, once for each of the customer's texts. */
export function useMarkRead(conversation: Conversation | null): void {
  const isOnScreen = useIsOnScreen();
  const markRead = useCommand(markConversationRead);
  // Without it, a refused command would be queued again endlessly, and "Mark as unread" undone.
  const markedMessageIdRef = useRef<string | null>(undefined);

  useEffect(() => {
    if (!isOnScreen || !conversation?.unread_count) return;
    const { id, last_inbound_message_id: messageId } = conversation;
    if (markedMessageIdRef.current === messageId) return;
    markedMessageIdRef.current = messageId;
    void markRead({ conversation_id: id, last_read_message_id: messageId });
  }, [conversation, isOnScreen, markRead]);
}
