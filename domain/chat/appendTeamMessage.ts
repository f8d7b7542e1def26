import type { ChatEvent, TeamMessageSummary } from '@/domain/collections/chat';
import type { CommandContext } from '@/domain/commands/defineCommand';
import type { NewFieldsOf, TeamChat, TeamMessage } from '@/domain/documents';
import { createExcerpt } from '@/domain/notifications/createExcerpt';

const SUMMARY_MAX_LENGTH = 300;

type MessageContent = Pick<NewFieldsOf<'team_messages'>, 'body' | 'media' | 'card_id' | 'event'>;

/** Creates the actor's message, with the command's `client_id` and the chat's next `sequence`. */
export async function appendTeamMessage(
  { transaction, actor, clientId }: CommandContext,
  chat: TeamChat,
  content: MessageContent,
): Promise<void> {
  const message = await transaction.create('team_messages', clientId, {
    ...content,
    owner_id: actor.id,
    author_id: actor.id,
    chat_id: chat.id,
    sequence: chat.last_sequence + 1,
  });
  await transaction.update('team_chats', chat.id, {
    last_sequence: message.sequence,
    last_message: message.event ? undefined : summarizeTeamMessage(message),
  });
}

export function appendChatEvent(
  context: CommandContext,
  chat: TeamChat,
  event: ChatEvent,
): Promise<void> {
  return appendTeamMessage(context, chat, { body: '', event });
}

export function summarizeTeamMessage(message: TeamMessage): TeamMessageSummary {
  return {
    id: message.id,
    author_id: message.author_id,
    content_type: message.body ? 'text' : (message.media[0]?.type ?? 'card'),
    body: createExcerpt(message.body, SUMMARY_MAX_LENGTH),
    at: message.created_at,
  };
}
