import { getShortName, type Team } from '@/components/session/memberNames';
import type { Message } from '@/domain/documents';
import type { MessageSummary } from '@/domain/texting/saveConversation';
import { i18n } from '@/i18n/i18n';

/** Returns who sent an outbound text, and null for a customer's text. */
export function describeSender(
  { author, user_id }: Pick<Message, 'author' | 'user_id'>,
  team: Team,
): string | null {
  if (author === 'customer') return null;
  if (author !== 'user') return i18n.t(`inbox:authors.${author}`);
  return getShortName(user_id, team);
}

/** Returns the single line that stands for a text in the Inbox. It is never blank. */
export function formatPreview(summary: MessageSummary, team: Team): string {
  const text = summary.body.replace(/\s+/g, ' ') || describeMedia(summary.media_types);
  const author =
    summary.author === 'ai' ? i18n.t('inbox:authors.aiShort') : describeSender(summary, team);
  return author ? `${author}: ${text}` : text;
}

function describeMedia(types: MessageSummary['media_types']): string {
  if (types.length === 0) return i18n.t('inbox:preview.empty');
  const commonType = (['image', 'video'] as const).find((candidate) =>
    types.every((type) => type === candidate),
  );
  return i18n.t(`inbox:preview.${commonType ?? 'attachment'}`, { count: types.length });
}
