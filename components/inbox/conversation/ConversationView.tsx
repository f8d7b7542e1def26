import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallEventRow } from '@/components/calls/CallEventRow';
import { Screen } from '@/components/common/layout/Screen';
import { MessageList, type MessageListHandle } from '@/components/common/messaging/MessageList';
import { ThreadLayout } from '@/components/common/messaging/ThreadLayout';
import { ThreadSkeleton } from '@/components/common/messaging/ThreadSkeleton';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useFormatters } from '@/components/session/useFormatters';
import type { Paging } from '@/components/session/usePagedQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { getFirstName } from '@/domain/names';
import type { ThreadItem } from '@/services/inbox/thread.queries';
import { AssistantBanner } from './AssistantBanner';
import { ConversationHeader } from './ConversationHeader';
import { OlderTextsNotice } from './OlderTextsNotice';
import { TextBubble } from './TextBubble';
import { TextComposer, type TextComposerHandle, type TextComposerProps } from './TextComposer';
import { TextMenu } from './TextMenu';
import { useMarkRead } from './useMarkRead';

interface ConversationViewProps extends Omit<TextComposerProps, 'onSent' | 'ref'> {
  items: ThreadItem[];
  paging: Paging;
  /** The text at which the conversation opens. */
  messageId?: string;
}

export function ConversationView({
  items,
  paging,
  messageId,
  ...composerProps
}: ConversationViewProps): ReactElement {
  const { details, line } = composerProps;
  const { t } = useTranslation('inbox');
  const { formatDayLabel, formatPhone } = useFormatters();
  const isLoaded = useIsLoaded();
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<TextComposerHandle>(null);
  const [menuTextId, setMenuTextId] = useState<string | null>(null);
  const menuItem = items.find(({ id }) => id === menuTextId);
  const customerFirstName = getFirstName(details.customer?.name ?? '');
  const canSend = details.restriction === null;
  useMarkRead(details.conversation);

  function renderItem(item: ThreadItem): ReactElement {
    if (item.kind === 'call') return <CallEventRow call={item.call} />;
    return (
      <TextBubble
        text={item}
        customerFirstName={customerFirstName}
        isHighlighted={item.id === messageId}
        canSend={canSend}
        onOpenMenu={setMenuTextId}
      />
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (!isLoaded || paging.olderRowsStatus === 'loading') return <ThreadSkeleton />;
    if (paging.olderRowsStatus !== 'idle' || !canSend) return null;
    return (
      <EmptyState
        isCompact
        illustration="chat"
        title={t('conversation.emptyTitle')}
        message={t('conversation.emptyMessage', {
          line: line.label,
          number: formatPhone(line.number),
        })}
      />
    );
  }

  return (
    <Screen>
      <ConversationHeader details={details} line={line} />
      {details.conversation && <AssistantBanner conversation={details.conversation} />}
      <ThreadLayout
        composer={
          <TextComposer
            {...composerProps}
            ref={composerRef}
            onSent={() => listRef.current?.scrollToNewest()}
          />
        }
      >
        <MessageList
          ref={listRef}
          items={items}
          getItemKey={({ id }) => id}
          getItemType={({ kind }) => kind}
          getDayLabel={({ created_at }) => formatDayLabel(created_at)}
          renderItem={renderItem}
          initialItemKey={messageId}
          onLoadOlder={paging.loadMore}
          isLoadingOlder={paging.olderRowsStatus === 'loading'}
          header={
            paging.olderRowsStatus === 'unavailable' && <OlderTextsNotice onRetry={paging.retry} />
          }
          emptyState={renderEmptyState()}
        />
      </ThreadLayout>
      <TextMenu
        text={menuItem?.kind === 'text' ? menuItem : null}
        canSend={canSend}
        onEdit={async (body, attachments) => composerRef.current?.addToDraft(body, attachments)}
        onClose={() => setMenuTextId(null)}
      />
    </Screen>
  );
}
