import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/indicators/Badge';
import { MessageBubble } from '@/components/common/messaging/MessageBubble';
import type { MessageFooterProps } from '@/components/common/messaging/MessageFooter';
import { MediaGrid } from '@/components/media/MediaGrid';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { getFullName } from '@/components/session/memberNames';
import { useFormatters } from '@/components/session/useFormatters';
import { useIsWaitingForSignal } from '@/components/session/useSyncStatus';
import { findMentionRanges } from '@/domain/mentions';
import { translateErrorCode } from '@/i18n/lookups';
import type { ThreadMessage } from '@/services/chat/thread.queries';
import { SharedCard } from './SharedCard';
import { describeChatEvent } from './chatText';

const OWN_VARIANTS = { sent: 'outgoing', queued: 'queued', failed: 'failed' } as const;

interface TeamMessageRowProps {
  message: ThreadMessage;
  /** The number of members beside the user. */
  teammateCount: number;
  onSelect: (messageId: string) => void;
}

export const TeamMessageRow = memo(function TeamMessageRow({
  message,
  teammateCount,
  onSelect,
}: TeamMessageRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const workspace = useWorkspace();
  const { outbox } = useSession();
  const isWaitingForSignal = useIsWaitingForSignal(message.status === 'queued');
  const { formatTime } = useFormatters();
  const { id, author_id: authorId, body, status, errorCode, readerCount } = message;
  const mentionRanges = useMemo(
    () => findMentionRanges(body, workspace.users),
    [body, workspace.users],
  );
  const selectMessage = (): void => onSelect(id);

  function getStatusProps(): MessageFooterProps {
    if (status === 'queued') {
      return isWaitingForSignal
        ? { status, statusLabel: t('thread.waitingForSignal') }
        : { status: 'sending' };
    }
    if (readerCount === 0) return { status };
    const statusLabel =
      readerCount === teammateCount ? t('thread.seen') : t('thread.seenBy', { count: readerCount });
    return { status: 'delivered', statusLabel };
  }

  if (message.event) {
    const label = describeChatEvent(message.event, authorId, workspace);
    return <Badge label={label} className="my-1.5 self-center" />;
  }
  const contentProps = {
    text: body,
    mentionRanges,
    time: formatTime(message.created_at),
    onLongPress: selectMessage,
    attachments: (
      <>
        {message.card_id !== null && <SharedCard card={message.card} onLongPress={selectMessage} />}
        <MediaGrid
          media={message.media}
          parent={{ collection: 'team_messages', id }}
          onLongPress={selectMessage}
        />
      </>
    ),
  };
  if (authorId !== workspace.user.id) {
    const author = getFullName(authorId, workspace);
    return <MessageBubble {...contentProps} variant="incoming" hasAvatar author={author} />;
  }
  return (
    <MessageBubble
      {...contentProps}
      {...getStatusProps()}
      variant={OWN_VARIANTS[status]}
      author={t('common:you')}
      errorMessage={errorCode ? translateErrorCode(errorCode) : undefined}
      onRetry={status === 'failed' ? () => outbox.retry(id).catch(showErrorToast) : undefined}
    />
  );
});
