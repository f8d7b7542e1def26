import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { INBOX_AVATAR_SIZE, InboxRow } from '@/components/inbox/InboxRow';
import { formatPreview } from '@/components/inbox/messageText';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { PAGE_SIZE } from '@/components/session/usePagedQuery';
import { useQueryPrefetch } from '@/components/session/useQueryPrefetch';
import type { ConversationListItem } from '@/services/inbox/inbox.queries';
import { conversationDetailsQuery, threadQuery } from '@/services/inbox/thread.queries';
import { ConversationStatus } from './ConversationStatus';

interface ConversationRowProps {
  item: ConversationListItem;
  onLongPress: (item: ConversationListItem) => void;
}

export const ConversationRow = memo(function ConversationRow({
  item,
  onLongPress,
}: ConversationRowProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatListTime, formatPhone } = useFormatters();
  const { line_id: lineId, number } = item;
  const line = workspace.myLines.find(({ id }) => id === lineId);
  const prefetchQuery = useQueryPrefetch();

  function prefetchConversation(): void {
    prefetchQuery(conversationDetailsQuery, { lineId, number });
    prefetchQuery(threadQuery, { lineId, number, limit: PAGE_SIZE });
  }

  return (
    <InboxRow
      testID="conversation"
      avatar={<Avatar name={item.customerName} size={INBOX_AVATAR_SIZE} />}
      title={item.customerName || formatPhone(number)}
      titleDetail={workspace.myLines.length > 1 ? line?.label : undefined}
      time={formatListTime(item.last_message_at)}
      badge={<ConversationStatus item={item} />}
      preview={formatPreview(item.last_message, workspace)}
      isUnread={item.unread_count > 0}
      onPressIn={prefetchConversation}
      onPress={() => navigation.navigate('Conversation', { lineId, number })}
      onLongPress={() => onLongPress(item)}
    />
  );
});
