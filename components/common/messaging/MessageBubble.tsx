import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { TextSpan } from '@/components/common/TextSpan';
import { BubbleBody, type BubbleBodyProps } from './BubbleBody';
import { MessageFooter, type MessageFooterProps } from './MessageFooter';

interface MessageBubbleProps extends BubbleBodyProps, MessageFooterProps {
  /** For team threads: an incoming message gets an avatar, with `author` and `time` above it. */
  hasAvatar?: boolean;
  /** Rendered above the bubble. */
  attachments?: ReactNode;
  /** The cause of a failure, shown below the status. */
  errorMessage?: string;
  /** Shows the retry button. */
  onRetry?: () => void;
  /** Marks the target of a search result or notification. */
  isHighlighted?: boolean;
  testID?: string;
}

export function MessageBubble({
  author,
  time,
  status,
  statusLabel,
  hasAvatar = false,
  attachments,
  errorMessage,
  onRetry,
  isHighlighted = false,
  testID = 'message',
  ...bodyProps
}: MessageBubbleProps): ReactElement {
  const isIncoming = bodyProps.variant === 'incoming';
  const hasAuthorLine = hasAvatar && isIncoming;
  const sideClassName = isIncoming ? 'items-start pr-6' : 'items-end pl-6';
  const body = <BubbleBody {...bodyProps} />;
  return (
    <View
      testID={testID}
      className={`gap-[3px] py-1 ${sideClassName} ${hasAuthorLine ? 'pl-10' : ''}`}
    >
      {isHighlighted && (
        <View className="absolute -inset-x-2 inset-y-0 rounded-input bg-warning-subtle" />
      )}
      {hasAuthorLine && (
        <>
          <View className="absolute bottom-1 left-0">
            <Avatar name={author ?? ''} size={32} />
          </View>
          <AppText variant="caption" weight="regular" color="textSecondary" className="px-1">
            <TextSpan weight="semibold" color="textPrimary">
              {author}
            </TextSpan>{' '}
            {time}
          </AppText>
        </>
      )}
      {attachments}
      {onRetry ? <RetryRow onRetry={onRetry}>{body}</RetryRow> : body}
      {!hasAuthorLine && (
        <MessageFooter
          author={author}
          time={time}
          status={status}
          statusLabel={statusLabel}
          isAssistant={bodyProps.variant === 'assistant'}
        />
      )}
      {!!errorMessage && (
        <AppText variant="caption" color="danger" className="max-w-[292px] px-1 text-right">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

function RetryRow({
  onRetry,
  children,
}: {
  onRetry: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Button
        label={t('actions.retry')}
        icon="refresh"
        variant="outlined"
        tone="danger"
        size="compact"
        onPress={onRetry}
      />
      {children}
    </View>
  );
}
