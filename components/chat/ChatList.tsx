import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonAction } from '@/components/common/Button';
import { Badge } from '@/components/common/indicators/Badge';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import { chatListQuery, type ChatListItem } from '@/services/chat/chat.queries';
import { ChatRow } from './ChatRow';

const getChatKey = (chat: ChatListItem): string => chat.id;
const renderChat = (chat: ChatListItem): ReactElement => <ChatRow chat={chat} />;

/** The Team chats segment of the Inbox. */
export function ChatList(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isLoaded = useIsLoaded();
  const { data: chats, isError, refetch } = useLocalQuery(chatListQuery);
  const sections = useMemo(() => [{ key: 'chats', items: chats ?? [] }], [chats]);
  const newChatAction: ButtonAction = {
    label: t('new.title'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('NewChat'),
  };

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!chats || (chats.length === 0 && !isLoaded)) return <ListSkeleton rowCount={4} />;
  return (
    <SectionedList
      sections={sections}
      getItemKey={getChatKey}
      renderItem={renderChat}
      onRefresh={refresh}
      header={
        chats.length === 0 ? null : (
          <View className="-my-1 flex-row flex-wrap items-center justify-between gap-2">
            <Badge icon="lock-closed" label={t('teamOnlyShort')} />
            <Button {...newChatAction} variant="subtle" size="compact" />
          </View>
        )
      }
      emptyState={
        <EmptyState
          illustration="chat"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={newChatAction}
        />
      }
    />
  );
}
