import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallList } from '@/components/calls/CallList';
import { ChatList } from '@/components/chat/ChatList';
import { IconButton } from '@/components/common/IconButton';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import type { TabScreenProps } from '@/components/navigation/routes';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useWorkspace } from '@/components/session/contexts';
import { useIsStale } from '@/components/session/useSyncStatus';
import { InboxSegments } from './InboxSegments';
import { LineFilter } from './LineFilter';
import { ConversationList } from './texts/ConversationList';

export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { myLines } = useWorkspace();
  const isStale = useIsStale();
  const { segment = 'texts', callFilter, lineId: selectedLineId } = route.params ?? {};
  const lineId = myLines.find(({ id }) => id === selectedLineId)?.id ?? null;

  return (
    <Screen>
      <GradientHeader
        variant="large"
        title={t('title')}
        actions={
          <>
            {myLines.length > 1 && segment !== 'chats' && (
              <LineFilter
                lineId={lineId}
                onChange={(id) => navigation.setParams({ lineId: id ?? undefined })}
              />
            )}
            <IconButton
              icon="search"
              tone="header"
              label={t('common:actions.search')}
              onPress={() => navigation.navigate('Search')}
            />
          </>
        }
      >
        {isStale && (
          <View className="-mt-1 items-start">
            <SyncBadge isOnHeader />
          </View>
        )}
        <InboxSegments
          lineId={lineId}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value, callFilter: undefined })}
        />
      </GradientHeader>
      {segment === 'texts' && <ConversationList lineId={lineId} />}
      {segment === 'calls' && <CallList lineId={lineId} initialFilter={callFilter} />}
      {segment === 'chats' && <ChatList />}
    </Screen>
  );
}
