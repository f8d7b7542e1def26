import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '@/components/common/indicators/CountBadge';
import { INBOX_AVATAR_SIZE, InboxRow } from '@/components/inbox/InboxRow';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { ChatListItem } from '@/services/chat/chat.queries';
import { ChatAvatar } from './ChatAvatar';
import { getChatPreview, getChatTitle } from './chatText';

export const ChatRow = memo(function ChatRow({ chat }: { chat: ChatListItem }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatListTime } = useFormatters();
  const isUnread = chat.unreadCount > 0;
  const title = getChatTitle(chat, workspace);
  const preview = getChatPreview(chat, workspace);
  const time = formatListTime(chat.last_message?.at ?? chat.created_at);
  const unreadLabel = isUnread && t('unreadCount', { count: chat.unreadCount });
  return (
    <InboxRow
      avatar={<ChatAvatar chat={chat} size={INBOX_AVATAR_SIZE} />}
      title={title}
      time={time}
      preview={preview}
      isUnread={isUnread}
      unreadIndicator={<CountBadge count={chat.unreadCount} background="primary" />}
      aria-label={[title, unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TeamChat', { chatId: chat.id })}
    />
  );
});
