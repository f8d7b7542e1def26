import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { TeamChat, User } from '@/domain/documents';
import { DomainError } from '@/domain/errors';

/** Two members who start a chat with each other, even offline, get the same one. */
export function getDirectChatId(userId: string, teammateId: string): string {
  return ['direct', ...[userId, teammateId].sort()].join('_');
}

export function getGroupChatId(clientId: string): string {
  return `group_${clientId}`;
}

/** Refuses anyone who is not a member, whatever their role. */
export async function requireChat(
  transaction: DocumentTransaction,
  chatId: string,
  actor: User,
): Promise<TeamChat> {
  const chat = await transaction.get('team_chats', chatId);
  if (!chat?.member_ids.includes(actor.id)) {
    throw new DomainError('not_chat_member', `User ${actor.id} is not a member of chat ${chatId}`);
  }
  return chat;
}

export async function requireGroupChat(
  transaction: DocumentTransaction,
  chatId: string,
  actor: User,
): Promise<TeamChat> {
  const chat = await requireChat(transaction, chatId, actor);
  if (chat.kind !== 'group') {
    throw new DomainError('not_group_chat', `Chat ${chatId} has kind ${chat.kind}, expected group`);
  }
  return chat;
}
