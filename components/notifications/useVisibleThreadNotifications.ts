import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { use, useCallback, useEffect, useSyncExternalStore } from 'react';
import type { RootRoutes } from '@/components/navigation/routes';
import { useServices } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useIsForeground } from '@/components/session/useIsForeground';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { getConversationId } from '@/domain/collections/texting';
import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import { latestUnreadAtQuery } from '@/services/notifications/notifications.queries';

/** While a conversation or chat is on screen, silences its alerts and marks its notifications read. */
export function useVisibleThreadNotifications(): void {
  const { push } = useServices();
  const markRead = useCommand(markNotificationsRead);
  const threadId = useVisibleThreadId();
  const isForeground = useIsForeground();
  const { currentData: unreadAtMs } = useLocalQuery(latestUnreadAtQuery, threadId ?? skipToken);

  useEffect(() => {
    push.visibleThreadId.set(threadId);
    return () => push.visibleThreadId.set(null);
  }, [push, threadId]);

  useEffect(() => {
    if (isForeground && threadId && unreadAtMs) {
      void markRead({ target_id: threadId, seen_at: unreadAtMs });
    }
  }, [isForeground, markRead, threadId, unreadAtMs]);
}

function useVisibleThreadId(): string | null {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('useVisibleThreadId needs a NavigationContainer above it');
  const subscribe = useCallback(
    (listener: () => void) => container.addListener('state', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, () => getThreadId(container.getCurrentRoute()));
}

function getThreadId(route: Route<string> | undefined): string | null {
  if (route?.name === 'TeamChat') return (route.params as RootRoutes['TeamChat']).chatId;
  if (route?.name !== 'Conversation') return null;
  const { lineId, number } = route.params as RootRoutes['Conversation'];
  return getConversationId(lineId, number);
}
