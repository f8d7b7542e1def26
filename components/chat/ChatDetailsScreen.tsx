import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { createDocumentQuery } from '@/services/store/store.queries';
import { ChatMembers } from './ChatMembers';
import { ChatUnavailable } from './ChatUnavailable';
import { GroupActions } from './GroupActions';
import { getChatTitle } from './chatText';

const ACTIONS_OVERLAP = 40;
const chatQuery = createDocumentQuery('team_chats');

export function ChatDetailsScreen({ route }: ScreenProps<'ChatDetails'>): ReactElement {
  const { t } = useTranslation('chat');
  const workspace = useWorkspace();
  const { data: chat, isError, refetch } = useLocalQuery(chatQuery, route.params.chatId);

  if (!chat) {
    const fallback = chat === null ? <ChatUnavailable /> : <ListSkeleton rowCount={4} />;
    return (
      <Screen>
        <GradientHeader title={t('details.title')} />
        {isError ? <ErrorState onRetry={refetch} /> : fallback}
      </Screen>
    );
  }
  return (
    <Screen>
      <GradientHeader title={t('details.title')} overlap={ACTIONS_OVERLAP}>
        <View className="flex-row items-center gap-3.5 px-1">
          <IconTile icon="people" tone="selected" size={60} />
          <View className="flex-1 gap-0.5">
            <AppText variant="title" color="onPrimary" numberOfLines={3}>
              {getChatTitle(chat, workspace)}
            </AppText>
            <AppText variant="footnote" color="onPrimary">
              {t('details.privacy')}
            </AppText>
          </View>
        </View>
      </GradientHeader>
      <ScreenScrollView headerOverlap={ACTIONS_OVERLAP}>
        <GroupActions chat={chat} />
        <ChatMembers chat={chat} />
      </ScreenScrollView>
    </Screen>
  );
}
