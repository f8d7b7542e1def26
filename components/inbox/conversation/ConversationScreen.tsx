import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { translateErrorCode } from '@/i18n/lookups';
import { conversationDetailsQuery } from '@/services/inbox/thread.queries';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ConversationView } from './ConversationView';
import { useThread } from './useThread';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const { lineId, number, messageId, suggestedText } = route.params;
  const { t } = useTranslation('inbox');
  const { formatPhone } = useFormatters();
  const line = useWorkspace().myLines.find(({ id }) => id === lineId);
  const details = useLocalQuery(conversationDetailsQuery, { lineId, number });
  const thread = useThread({ lineId, number }, messageId);

  if (line && details.currentData && thread.items) {
    return (
      <ConversationView
        key={`${lineId}:${number}:${messageId}`}
        line={line}
        details={details.currentData}
        thread={thread}
        messageId={messageId}
        suggestedText={suggestedText}
        onSuggestionUsed={() => navigation.setParams({ suggestedText: undefined })}
        onLineChange={(id) => navigation.setParams({ lineId: id, messageId: undefined })}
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
        {line && (isError ? <ErrorState onRetry={retryQueries} /> : <ConversationSkeleton />)}
      </ScreenScrollView>
    </Screen>
  );
}
