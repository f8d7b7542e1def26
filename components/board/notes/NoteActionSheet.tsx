import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { useConfirmDelete } from '@/components/common/overlays/useConfirmDelete';
import { useWorkspace } from '@/components/session/contexts';
import { copyText } from '@/components/session/copyText';
import { useCommand } from '@/components/session/useCommand';
import { useMemberNames } from '@/components/session/useMemberNames';
import { deleteNote } from '@/domain/commands/board/deleteNote';
import type { Note } from '@/domain/documents';

interface NoteActionSheetProps {
  /** Null hides the sheet. */
  note: Note | null;
  onReply: (note: Note) => void;
  onClose: () => void;
}

export function NoteActionSheet({ note, onReply, onClose }: NoteActionSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const { user } = useWorkspace();
  const { getShortName } = useMemberNames();
  const confirmDelete = useConfirmDelete();
  const queueDelete = useCommand(deleteNote);
  const isOwnNote = note?.owner_id === user.id;

  async function deleteWithConfirmation(noteId: string): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('notes.confirmDelete.title'),
      message: t('notes.confirmDelete.message'),
    });
    if (isConfirmed) await queueDelete({ note_id: noteId });
  }

  const actions: SheetAction[] = [];
  if (note)
    actions.push({ label: t('notes.reply'), icon: 'arrow-undo', onPress: () => onReply(note) });
  if (note?.body) {
    actions.push({
      label: t('notes.copy'),
      icon: 'copy',
      onPress: () => void copyText(note.body),
    });
  }
  if (isOwnNote) {
    actions.push({
      label: t('notes.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => void deleteWithConfirmation(note.id),
    });
  }

  return (
    <ActionSheet
      isVisible={note !== null}
      onClose={onClose}
      title={
        isOwnNote
          ? t('notes.ownActions')
          : t('notes.actions', { name: getShortName(note?.author_id ?? null) })
      }
      subtitle={note?.body}
      actions={actions}
    />
  );
}
