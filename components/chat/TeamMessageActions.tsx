import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { useConfirmDelete } from '@/components/common/overlays/useConfirmDelete';
import { useSession } from '@/components/session/contexts';
import { copyText } from '@/components/session/copyText';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { deleteTeamMessage } from '@/domain/commands/chat/messages';
import type { ThreadMessage } from '@/services/chat/thread.queries';

interface TeamMessageActionsProps {
  chatId: string;
  /** Null hides the sheet. */
  message: ThreadMessage | null;
  onClose: () => void;
}

export function TeamMessageActions({
  chatId,
  message,
  onClose,
}: TeamMessageActionsProps): ReactElement {
  const { t } = useTranslation('chat');
  const { outbox, userId } = useSession();
  const { formatDayAndTime } = useFormatters();
  const confirmDelete = useConfirmDelete();
  const deleteSentMessage = useCommand(deleteTeamMessage);

  async function deleteMessage({ id, status }: ThreadMessage): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('message.deleteTitle'),
      message: status === 'sent' ? t('message.deleteMessage') : t('message.discardMessage'),
    });
    if (!isConfirmed) return;
    await outbox.discard(id).catch(showErrorToast);
    // A queued message may already have reached the server, which ignores an unknown id.
    if (status !== 'failed') await deleteSentMessage({ chat_id: chatId, message_id: id });
  }

  function listActions(selectedMessage: ThreadMessage): SheetAction[] {
    const copyAction: SheetAction = {
      label: t('message.copy'),
      icon: 'copy',
      isDisabled: selectedMessage.body === '',
      onPress: () => copyText(selectedMessage.body),
    };
    const deleteAction: SheetAction = {
      label: t('message.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => deleteMessage(selectedMessage),
    };
    return selectedMessage.author_id === userId ? [copyAction, deleteAction] : [copyAction];
  }

  return (
    <ActionSheet
      isVisible={message !== null}
      onClose={onClose}
      title={t('message.title')}
      subtitle={message ? formatDayAndTime(message.created_at) : undefined}
      actions={message ? listActions(message) : []}
    />
  );
}
