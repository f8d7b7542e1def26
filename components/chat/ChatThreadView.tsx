import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageList, type MessageListHandle } from '@/components/common/messaging/MessageList';
import { ThreadLayout } from '@/components/common/messaging/ThreadLayout';
import { EmptyState } from '@/components/common/states/EmptyState';
import { OlderRowsBanner } from '@/components/common/states/OlderRowsBanner';
import { useFormatters } from '@/components/session/useFormatters';
import type { Paging } from '@/components/session/usePagedQuery';
import type { ChatThread, ThreadMessage } from '@/services/chat/thread.queries';
import { ChatComposer } from './ChatComposer';
import { TeamMessageActions } from './TeamMessageActions';
import { TeamMessageRow } from './TeamMessageRow';
import { TeamOnlyNotice } from './TeamOnlyNotice';
import { useMarkChatRead } from './useMarkChatRead';

const getMessageKey = (message: ThreadMessage): string => message.id;
const getMessageType = (message: ThreadMessage): string => (message.event ? 'event' : 'message');

interface ChatThreadViewProps {
  thread: ChatThread;
  paging: Paging;
}

export function ChatThreadView({ thread, paging }: ChatThreadViewProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatDayLabel } = useFormatters();
  const listRef = useRef<MessageListHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { chat, messages } = thread;
  const teammateCount = chat.member_ids.length - 1;
  // A chat is synced before its messages.
  const isAwaitingMessages =
    chat.last_message !== null && chat.last_message.content_type !== 'deleted';
  useMarkChatRead(thread);

  const renderMessage = useCallback(
    (message: ThreadMessage) => (
      <TeamMessageRow message={message} teammateCount={teammateCount} onSelect={setSelectedId} />
    ),
    [teammateCount],
  );

  return (
    <>
      <TeamOnlyNotice />
      <ThreadLayout
        composer={<ChatComposer chat={chat} onSent={() => listRef.current?.scrollToNewest()} />}
      >
        <MessageList
          ref={listRef}
          items={messages}
          getItemKey={getMessageKey}
          getItemType={getMessageType}
          getDayLabel={(message) => formatDayLabel(message.created_at)}
          renderItem={renderMessage}
          onLoadOlder={paging.loadMore}
          isLoadingOlder={paging.olderRowsStatus === 'loading'}
          header={
            paging.olderRowsStatus === 'unavailable' && (
              <OlderRowsBanner title={t('thread.olderUnavailable')} onRetry={paging.retry} />
            )
          }
          emptyState={
            !isAwaitingMessages && (
              <EmptyState
                isCompact
                illustration="chat"
                title={t('thread.emptyTitle')}
                message={t('thread.emptyMessage')}
              />
            )
          }
        />
      </ThreadLayout>
      <TeamMessageActions
        chatId={chat.id}
        message={messages.find(({ id }) => id === selectedId) ?? null}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}
