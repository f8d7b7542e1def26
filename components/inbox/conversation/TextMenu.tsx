import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { useSession } from '@/components/session/contexts';
import { copyText } from '@/components/session/copyText';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { useIsOnline } from '@/components/session/useSyncStatus';
import type { Attachment } from '@/domain/collections/media';
import { dismissFailedMessage } from '@/domain/commands/texting/dismissFailedMessage';
import { translateErrorCode } from '@/i18n/lookups';
import { canDiscardText, canEditText, type ThreadText } from '@/services/inbox/threadTexts';
import { useDiscardText } from './useDiscardText';
import { useRetryText } from './useRetryText';

interface TextMenuProps {
  /** Null hides the sheet. */
  text: ThreadText | null;
  /** False while the composer is disabled. */
  canSend: boolean;
  onEdit: (body: string, attachments: Attachment[]) => Promise<void>;
  onClose: () => void;
}

export function TextMenu({ text, canSend, onEdit, onClose }: TextMenuProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { outbox, userId } = useSession();
  const { formatDayAndTime } = useFormatters();
  const isOnline = useIsOnline();
  const retryText = useRetryText();
  const discardText = useDiscardText();
  const dismissText = useCommand(dismissFailedMessage);
  const isFailed = text?.status === 'failed';
  // With a connection, a pending text can leave at any moment, so editing it could send it twice.
  const isWaitingForSignal = !!text?.outboxStatus && !isOnline;
  const canDiscard = text !== null && canDiscardText(text, !isOnline);

  /** A text in the outbox moves to the composer. One that the server has stays in the team's history. */
  async function editText({ id, body, media, outboxStatus }: ThreadText): Promise<void> {
    await onEdit(body, media);
    if (outboxStatus) await outbox.discard(id).catch(showErrorToast);
    else await dismissText({ message_id: id });
  }

  const actions: SheetAction[] = [];
  if (isFailed && canSend) {
    actions.push({
      label: t('common:actions.tryAgain'),
      icon: 'refresh',
      onPress: () => retryText(text),
    });
  }
  if ((isFailed || isWaitingForSignal) && canSend && canEditText(text, userId)) {
    const label = isFailed ? t('actions.editText') : t('common:actions.edit');
    actions.push({ label, icon: 'create', onPress: () => editText(text) });
  }
  if (text?.body) {
    actions.push({
      label: t('actions.copyText'),
      icon: 'copy',
      onPress: () => copyText(text.body),
    });
  }
  if (canDiscard) {
    actions.push({
      label: t('common:actions.discard'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => discardText(text.id),
    });
  } else if (isFailed && !text.is_dismissed) {
    actions.push({
      label: t('actions.dismissText'),
      subtitle: t('actions.dismissTextHint'),
      icon: 'close-circle',
      tone: 'neutral',
      onPress: () => dismissText({ message_id: text.id }),
    });
  }

  // A text without a body has no actions once its upload ends.
  const isEmpty = text !== null && actions.length === 0;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  return (
    <ActionSheet
      isVisible={text !== null}
      onClose={onClose}
      title={text ? formatDayAndTime(text.created_at) : ''}
      subtitle={text?.error_code ? translateErrorCode(text.error_code) : undefined}
      actions={actions}
    />
  );
}
