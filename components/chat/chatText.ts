import { getFullName, getShortName, type Team } from '@/components/session/memberNames';
import type { ChatEvent } from '@/domain/collections/chat';
import type { TeamChat } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { i18n } from '@/i18n/i18n';

/** Returns "Dev, Grace and you". */
export function formatMemberNames(userIds: string[], { user, users }: Team): string {
  const names = users
    .filter(({ id }) => id !== user.id && userIds.includes(id))
    .map(({ name }) => getFirstName(name));
  if (userIds.includes(user.id)) names.push(i18n.t('chat:you'));
  const last = names.pop() ?? '';
  return names.length === 0 ? last : i18n.t('chat:namePair', { first: names.join(', '), last });
}

export function getChatTitle(chat: TeamChat, team: Team): string {
  if (chat.name) return chat.name;
  const teammateIds = chat.member_ids.filter((id) => id !== team.user.id);
  const [teammateId] = teammateIds;
  if (!teammateId) return i18n.t('chat:onlyYou');
  return chat.kind === 'direct'
    ? getFullName(teammateId, team)
    : formatMemberNames(teammateIds, team);
}

/** Returns the last message on one line, as in "Luis: I can bring it over by 11." */
export function getChatPreview({ kind, last_message: message }: TeamChat, team: Team): string {
  if (!message) return i18n.t('chat:preview.none');
  const text =
    message.content_type === 'text' ? message.body : i18n.t(`chat:preview.${message.content_type}`);
  if (kind === 'direct' && message.author_id !== team.user.id) return text;
  return i18n.t('chat:preview.withAuthor', { author: getShortName(message.author_id, team), text });
}

export function describeChatEvent(event: ChatEvent, authorId: string, team: Team): string {
  const author = getShortName(authorId, team);
  switch (event.kind) {
    case 'renamed':
      return i18n.t('chat:events.renamed', { author, name: event.name });
    case 'added':
      return i18n.t('chat:events.added', {
        author,
        names: formatMemberNames(event.user_ids, team),
      });
    case 'left':
      return i18n.t('chat:events.left', { author });
  }
}
