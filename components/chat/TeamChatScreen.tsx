import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { ScreenProps } from '@/components/navigation/routes';
import { usePagedQuery } from '@/components/session/usePagedQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { chatThreadQuery } from '@/services/chat/thread.queries';
import { ChatHeader } from './ChatHeader';
import { ChatThreadView } from './ChatThreadView';
import { ChatUnavailable } from './ChatUnavailable';
import { TeamChatSkeleton } from './TeamChatSkeleton';

export function TeamChatScreen({ route }: ScreenProps<'TeamChat'>): ReactElement {
  const { t } = useTranslation('chat');
  const { chatId } = route.params;
  const isLoaded = useIsLoaded();
  const {
    data: thread,
    isError,
    ...paging
  } = usePagedQuery(chatThreadQuery, (limit) => ({ chatId, limit }), {
    collection: 'team_messages',
    scopeId: chatId,
  });

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={paging.retry} />;
    if (thread) return <ChatThreadView key={thread.chat.id} thread={thread} paging={paging} />;
    return thread === null && isLoaded ? <ChatUnavailable /> : <TeamChatSkeleton />;
  }

  return (
    <Screen>
      {thread ? (
        <ChatHeader chat={thread.chat} />
      ) : (
        <PlainHeader variant="back" title={t('title')} />
      )}
      {renderContent()}
    </Screen>
  );
}
