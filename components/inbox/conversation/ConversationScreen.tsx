import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ThreadSkeleton } from '@/components/common/messaging/ThreadSkeleton';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { usePagedQuery } from '@/components/session/usePagedQuery';
import { translateErrorCode } from '@/i18n/lookups';
import {
  conversationDetailsQuery,
  getMessagePagedList,
  threadQuery,
} from '@/services/inbox/thread.queries';
import { ConversationView } from './ConversationView';

export function ConversationScreen(props: ScreenProps<'Conversation'>): ReactElement {
  const { lineId, number, messageId } = props.route.params;
  // The line picker and notifications change the parameters of a mounted screen.
  return <ConversationLoader key={`${lineId}:${number}:${messageId}`} {...props} />;
}

function ConversationLoader({ navigation, route }: ScreenProps<'Conversation'>): ReactElement {
  const { lineId, number, messageId, suggestedText } = route.params;
  const { t } = useTranslation('inbox');
  const { formatPhone } = useFormatters();
  const line = useWorkspace().myLines.find(({ id }) => id === lineId);
  const details = useLocalQuery(conversationDetailsQuery, { lineId, number });
  const pagedList = useMemo(() => getMessagePagedList({ lineId, number }), [lineId, number]);
  const thread = usePagedQuery(
    threadQuery,
    (limit) => ({ lineId, number, limit, anchorMessageId: messageId }),
    pagedList,
  );
  const clearSuggestion = useCallback(
    () => navigation.setParams({ suggestedText: undefined }),
    [navigation],
  );
  const selectLine = useCallback(
    (id: string) => navigation.setParams({ lineId: id, messageId: undefined }),
    [navigation],
  );

  if (line && details.data && thread.data) {
    return (
      <ConversationView
        line={line}
        details={details.data}
        items={thread.data.items}
        paging={thread}
        messageId={messageId}
        suggestedText={suggestedText}
        onSuggestionUsed={clearSuggestion}
        onLineChange={selectLine}
      />
    );
  }

  function retryQueries(): void {
    details.refetch();
    thread.retry();
  }

  const isError = details.isError || thread.isError;
  return (
    <Screen>
      <PlainHeader variant="back" title={formatPhone(number)} />
      <ScreenScrollView>
        {!line && (
          <EmptyState
            illustration="locked"
            title={t('conversation.noAccessTitle')}
            message={translateErrorCode('line_not_assigned')}
          />
        )}
        {line && (isError ? <ErrorState onRetry={retryQueries} /> : <ThreadSkeleton />)}
      </ScreenScrollView>
    </Screen>
  );
}
