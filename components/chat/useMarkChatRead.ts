import { useEffect } from 'react';
import { useSession } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useIsOnScreen } from '@/components/session/useIsOnScreen';
import { markChatRead } from '@/domain/commands/chat/messages';
import type { ChatThread } from '@/services/chat/thread.queries';

/** Marks each message as read once the user has it on screen. */
export function useMarkChatRead({ chat, latestIncomingSequence: sequence }: ChatThread): void {
  const { userId } = useSession();
  const markRead = useCommand(markChatRead);
  const isOnScreen = useIsOnScreen();
  const isDue = isOnScreen && sequence > (chat.read_sequences[userId] ?? 0);

  useEffect(() => {
    if (isDue) void markRead({ chat_id: chat.id, sequence });
  }, [chat.id, isDue, markRead, sequence]);
}
