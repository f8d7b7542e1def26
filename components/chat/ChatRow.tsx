import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/CountBadge';
import { PressableScale } from '@/components/common/PressableScale';
import { RowFrame } from '@/components/common/lists/RowFrame';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { ChatListItem } from '@/services/chat/chat.queries';
import { ChatAvatar } from './ChatAvatar';
import { getChatPreview, getChatTitle } from './chatText';

const AVATAR_SIZE = 46;
const AVATAR_GAP = 12;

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
    <RowFrame dividerInset={AVATAR_SIZE + AVATAR_GAP}>
      <PressableScale
        aria-label={[title, unreadLabel, preview, time].filter(Boolean).join(', ')}
        className="min-h-[74px] flex-row items-center gap-3 py-3"
        onPress={() => navigation.navigate('TeamChat', { chatId: chat.id })}
      >
        <ChatAvatar chat={chat} size={AVATAR_SIZE} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <AppText
              variant="headline"
              weight={isUnread ? 'bold' : 'semibold'}
              numberOfLines={1}
              className="flex-1"
            >
              {title}
            </AppText>
            <AppText
              variant="caption"
              className="shrink-0"
              weight={isUnread ? 'semibold' : 'medium'}
              color={isUnread ? 'accent' : 'textSecondary'}
            >
              {time}
            </AppText>
          </View>
          <View className="min-h-[22px] flex-row items-center gap-2">
            <AppText
              variant="subhead"
              weight={isUnread ? 'medium' : 'regular'}
              color={isUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              className="flex-1"
            >
              {preview}
            </AppText>
            {isUnread && <CountBadge count={chat.unreadCount} background="primary" />}
          </View>
        </View>
      </PressableScale>
    </RowFrame>
  );
});
