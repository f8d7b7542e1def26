import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer, type ComposerHandle } from '@/components/common/messaging/Composer';
import { ReplyPreview } from '@/components/common/messaging/ReplyPreview';
import { useAttachments } from '@/components/media/useAttachments';
import { useCommand } from '@/components/session/useCommand';
import { useDraft } from '@/components/session/useDraft';
import { useDocument } from '@/components/session/useLocalQuery';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useTeammates } from '@/components/session/useTeammates';
import { addNote } from '@/domain/commands/board/addNote';
import { LONG_TEXT_MAX_LENGTH } from '@/domain/fields';

interface NoteComposerProps {
  cardId: string;
  /** The note that is being replied to. */
  parentId: string | null;
  autoFocus?: boolean;
  /** Called when the reply is sent or cancelled. */
  onReplyEnd: () => void;
  onSent: () => void;
  ref: Ref<ComposerHandle>;
}

export function NoteComposer({
  cardId,
  parentId,
  autoFocus,
  onReplyEnd,
  onSent,
  ref,
}: NoteComposerProps): ReactElement {
  const { t } = useTranslation('board');
  const teammates = useTeammates();
  const { getDisplayName } = useMemberNames();
  const draftKey = `note:${cardId}`;
  const [body, setBody] = useDraft(draftKey);
  const mediaDraft = useAttachments(draftKey);
  const parent = useDocument('notes', parentId);
  const queueNote = useCommand(addNote);
  const [isSending, setIsSending] = useState(false);

  async function sendNote(): Promise<void> {
    setIsSending(true);
    const noteId = await queueNote({
      card_id: cardId,
      body,
      parent_id: parent?.id,
      attachments: mediaDraft.attachments,
    });
    setIsSending(false);
    if (!noteId) return;
    setBody('');
    void mediaDraft.clear();
    if (parentId) onReplyEnd();
    onSent();
  }

  return (
    <Composer
      ref={ref}
      value={body}
      onChangeText={setBody}
      onSend={() => void sendNote()}
      placeholder={t('notes.placeholder')}
      sendLabel={t('notes.send')}
      people={teammates}
      maxLength={LONG_TEXT_MAX_LENGTH}
      autoFocus={autoFocus}
      onAttach={mediaDraft.onAttach}
      hasAttachments={mediaDraft.hasAttachments}
      isSending={isSending || mediaDraft.isPreparing}
    >
      {parent && (
        <ReplyPreview
          author={getDisplayName(parent.author_id)}
          text={parent.body || t('notes.attachment')}
          onCancel={onReplyEnd}
        />
      )}
      {mediaDraft.strip}
    </Composer>
  );
}
