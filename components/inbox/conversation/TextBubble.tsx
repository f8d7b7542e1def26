import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageBubble } from '@/components/common/messaging/MessageBubble';
import type { BubbleVariant } from '@/components/common/messaging/BubbleBody';
import { describeSender } from '@/components/inbox/messageText';
import { MediaGrid } from '@/components/media/MediaGrid';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useIsWaitingForSignal } from '@/components/session/useSyncStatus';
import { translateErrorCode } from '@/i18n/lookups';
import { canDiscardText, type ThreadText } from '@/services/inbox/threadTexts';
import { ConfirmTextPrompt } from './ConfirmTextPrompt';
import { useRetryText } from './useRetryText';

interface TextBubbleProps {
  text: ThreadText;
  customerFirstName: string;
  isHighlighted: boolean;
  /** False while the composer is disabled. */
  canSend: boolean;
  onOpenMenu: (textId: string) => void;
}

export const TextBubble = memo(function TextBubble({
  text,
  customerFirstName,
  isHighlighted,
  canSend,
  onOpenMenu,
}: TextBubbleProps): ReactElement {
  const { t } = useTranslation('inbox');
  const workspace = useWorkspace();
  const { formatTime } = useFormatters();
  const retryText = useRetryText();
  const variant = getVariant(text);
  const status = variant === 'dismissed' ? variant : text.status;
  const isFailed = status === 'failed';
  const isWaitingForSignal = useIsWaitingForSignal(text.outboxStatus !== null);
  const needsConfirmation = text.outboxStatus === 'needs_confirmation';
  const canDiscard = canDiscardText(text, isWaitingForSignal);
  const openMenu = (): void => onOpenMenu(text.id);

  function getStatusLabel(): string | undefined {
    if (needsConfirmation) return t('conversation.needsConfirmation');
    if (text.error_code === 'text_unconfirmed') return t('conversation.unconfirmed');
    if (isFailed) return t('conversation.failed');
    return isWaitingForSignal ? t('conversation.waitingForSignal') : undefined;
  }

  return (
    <>
      <MessageBubble
        variant={variant}
        text={text.body || (text.media.length === 0 ? t('preview.empty') : '')}
        author={describeSender(text, workspace) ?? customerFirstName}
        time={formatTime(text.created_at)}
        status={text.author === 'customer' ? undefined : status}
        statusLabel={getStatusLabel()}
        errorMessage={isFailed ? translateErrorCode(text.error_code ?? 'unknown') : undefined}
        attachments={
          text.media.length > 0 && (
            <MediaGrid
              media={text.media}
              parent={{ collection: 'messages', id: text.id }}
              onLongPress={text.body || isFailed || canDiscard ? openMenu : undefined}
            />
          )
        }
        isHighlighted={isHighlighted}
        onRetry={isFailed && canSend ? () => retryText(text) : undefined}
        onPress={text.status === 'failed' || canDiscard ? openMenu : undefined}
        onLongPress={openMenu}
      />
      {needsConfirmation && <ConfirmTextPrompt text={text} />}
    </>
  );
});

function getVariant({ author, status, is_dismissed, outboxStatus }: ThreadText): BubbleVariant {
  if (author === 'customer') return 'incoming';
  if (status === 'failed') return is_dismissed ? 'dismissed' : 'failed';
  if (author === 'ai') return 'assistant';
  return outboxStatus ? 'queued' : 'outgoing';
}
