import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallEventRow } from '@/components/calls/CallEventRow';
import { LazyMount } from '@/components/common/LazyMount';
import { Screen } from '@/components/common/layout/Screen';
import { MessageList, type MessageListHandle } from '@/components/common/messaging/MessageList';
import { ThreadLayout } from '@/components/common/messaging/ThreadLayout';
import { ThreadSkeleton } from '@/components/common/messaging/ThreadSkeleton';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { Paging } from '@/components/session/usePagedQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { isAssistantEnabled } from '@/domain/assistant/assistantPolicy';
import { getFirstName } from '@/domain/names';
import type { ConversationDetails, ThreadItem } from '@/services/inbox/thread.queries';
import { AssistantBanner } from './AssistantBanner';
import { ConversationHeader } from './ConversationHeader';
import { ConversationMenu } from './ConversationMenu';
import { OlderTextsNotice } from './OlderTextsNotice';
import { TextBubble } from './TextBubble';
import { TextComposer, type TextComposerHandle, type TextComposerProps } from './TextComposer';
import { TextMenu } from './TextMenu';
import { useMarkRead } from './useMarkRead';
import { useOptimisticItems } from './useOptimisticItems';

interface ConversationViewProps extends Pick<
  TextComposerProps,
  'line' | 'suggestedText' | 'onSuggestionUsed' | 'onLineChange'
> {
  details: ConversationDetails;
  items: ThreadItem[];
  paging: Paging;
  /** The text at which the conversation opens. */
  messageId?: string;
}

export function ConversationView({
  details,
  items: storedItems,
  paging,
  messageId,
  ...composerProps
}: ConversationViewProps): ReactElement {
  const { conversation, customer, number, restriction } = details;
  const { line } = composerProps;
  const { t } = useTranslation('inbox');
  const { organisation } = useWorkspace();
  const { formatDayLabel, formatPhone } = useFormatters();
  const [items, showText] = useOptimisticItems(storedItems);
  const isLoaded = useIsLoaded();
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<TextComposerHandle>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [menuTextId, setMenuTextId] = useState<string | null>(null);
  const menuItem = items.find(({ id }) => id === menuTextId);
  const customerName = customer?.name ?? '';
  const canSend = restriction === null;
  const existsOnServer = conversation !== null && conversation.version > 0;
  const openMenu = useCallback(() => setIsMenuVisible(true), []);
  const scrollToNewest = useCallback(() => listRef.current?.scrollToNewest(), []);
  useMarkRead(conversation);

  function renderItem(item: ThreadItem): ReactElement {
    if (item.kind === 'call') return <CallEventRow call={item.call} />;
    return (
      <TextBubble
        text={item}
        customerFirstName={getFirstName(customerName)}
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
      <ConversationHeader
        customer={customer}
        number={number}
        lineId={line.id}
        onOpenMenu={openMenu}
      />
      {conversation && <AssistantBanner conversation={conversation} />}
      <ThreadLayout
        composer={
          <TextComposer
            {...composerProps}
            ref={composerRef}
            number={number}
            customerName={customerName}
            restriction={restriction}
            isFirstText={!conversation}
            canAssistantReply={existsOnServer && isAssistantEnabled(organisation, line)}
            lastReadMessageId={conversation?.last_inbound_message_id ?? null}
            onSendStart={showText}
            onSent={scrollToNewest}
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
      <LazyMount isNeeded={isMenuVisible}>
        <ConversationMenu
          details={details}
          line={line}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      </LazyMount>
      <LazyMount isNeeded={menuTextId !== null}>
        <TextMenu
          text={menuItem?.kind === 'text' ? menuItem : null}
          canSend={canSend}
          onEdit={async (body, attachments) => composerRef.current?.addToDraft(body, attachments)}
          onClose={() => setMenuTextId(null)}
        />
      </LazyMount>
    </Screen>
  );
}
