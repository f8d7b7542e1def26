import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageBubble } from '@/components/common/messaging/MessageBubble';
import { QuotedMessage } from '@/components/common/messaging/QuotedMessage';
import { MediaGrid } from '@/components/media/MediaGrid';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import type { Note } from '@/domain/documents';
import { findMentionRanges } from '@/domain/mentions';
import type { NoteEntry } from '@/services/board/card.queries';

interface NoteBubbleProps {
  entry: NoteEntry;
  isHighlighted: boolean;
  onSelect: (note: Note) => void;
}

export const NoteBubble = memo(function NoteBubble({
  entry: { note, parent },
  isHighlighted,
  onSelect,
}: NoteBubbleProps): ReactElement {
  const { t } = useTranslation('board');
  const { user, users } = useWorkspace();
  const { formatTime } = useFormatters();
  const { getDisplayName } = useMemberNames();
  const isQueued = note.version === 0;
  const ownVariant = isQueued ? 'queued' : 'outgoing';
  const taggedUsers = users.filter(({ id }) => note.mentions.includes(id));
  const quote = parent
    ? { author: getDisplayName(parent.author_id), text: parent.body || t('notes.attachment') }
    : { author: t('notes.earlierNote'), text: t('notes.deletedParent') };
  const selectNote = (): void => onSelect(note);

  return (
    <MessageBubble
      hasAvatar
      variant={note.author_id === user.id ? ownVariant : 'incoming'}
      status={isQueued ? 'queued' : undefined}
      author={getDisplayName(note.author_id)}
      time={formatTime(note.created_at)}
      text={note.body}
      mentionRanges={findMentionRanges(note.body, taggedUsers)}
      quote={note.parent_id !== null && <QuotedMessage {...quote} />}
      attachments={
        <MediaGrid
          media={note.media}
          parent={{ collection: 'notes', id: note.id }}
          onLongPress={selectNote}
        />
      }
      isHighlighted={isHighlighted}
      onPress={selectNote}
      onLongPress={selectNote}
    />
  );
});
