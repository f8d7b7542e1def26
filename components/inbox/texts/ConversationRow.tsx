import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { INBOX_AVATAR_SIZE, InboxRow } from '@/components/inbox/InboxRow';
import { useConversationPrefetch } from '@/components/inbox/conversation/useConversationPrefetch';
import { formatPreview } from '@/components/inbox/messageText';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { ConversationListItem } from '@/services/inbox/inbox.queries';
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
  const prefetchConversation = useConversationPrefetch();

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
      onPressIn={() => prefetchConversation({ lineId, number })}
      onPress={() => navigation.navigate('Conversation', { lineId, number })}
      onLongPress={() => onLongPress(item)}
    />
  );
});
