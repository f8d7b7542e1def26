import { useSession } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { getDirectChatId, getGroupChatId } from '@/domain/chat/chatAccess';
import { createGroupChat, startDirectChat } from '@/domain/commands/chat/membership';

/**
 * Returns a function that resolves with the chat's id, or with null if it was refused. One teammate
 * without a group name gives the direct chat with them; anything else creates a group.
 */
export function useStartChat(): (teammateIds: string[], name?: string) => Promise<string | null> {
  const { userId } = useSession();
  const startDirect = useCommand(startDirectChat);
  const createGroup = useCommand(createGroupChat);

  return async (teammateIds, name = '') => {
    const [teammateId] = teammateIds;
    if (teammateId && teammateIds.length === 1 && name === '') {
      return (await startDirect({ user_id: teammateId })) && getDirectChatId(userId, teammateId);
    }
    const clientId = await createGroup({ name, user_ids: teammateIds });
    return clientId && getGroupChatId(clientId);
  };
}
