import type { Route } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import type { RootRoutes } from '@/components/navigation/routes';
import { useCurrentRouteValue } from '@/components/navigation/useCurrentRouteValue';
import { useServices } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useIsForeground } from '@/components/session/useIsForeground';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { getConversationId } from '@/domain/collections/texting';
import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import { latestUnreadAtQuery } from '@/services/notifications/notifications.queries';

/** Marks the notifications about what is on screen as read, and silences a visible thread's alerts. */
export function useVisibleTargetNotifications(): void {
  const { push } = useServices();
  const markRead = useCommand(markNotificationsRead);
  const threadId = useCurrentRouteValue(getThreadId);
  const targetId = useCurrentRouteValue(getTargetId);
  const isForeground = useIsForeground();
  const { currentData: unreadAtMs } = useLocalQuery(latestUnreadAtQuery, targetId ?? skipToken);

  useEffect(() => {
    push.visibleThreadId.set(threadId);
    return () => push.visibleThreadId.set(null);
  }, [push, threadId]);

  useEffect(() => {
    if (isForeground && targetId && unreadAtMs) {
      void markRead({ target_id: targetId, seen_at: unreadAtMs });
    }
  }, [isForeground, markRead, targetId, unreadAtMs]);
}

function getTargetId(route: Route<string> | undefined): string | null {
  if (route?.name === 'Visit') return (route.params as RootRoutes['Visit']).visitId;
  if (route?.name === 'Todo') return (route.params as RootRoutes['Todo']).todoId;
  if (route?.name !== 'Card') return getThreadId(route);
  const { cardId, tab = 'notes' } = route.params as RootRoutes['Card'];
  return tab === 'notes' ? cardId : null;
}

function getThreadId(route: Route<string> | undefined): string | null {
  if (route?.name === 'TeamChat') return (route.params as RootRoutes['TeamChat']).chatId;
  if (route?.name !== 'Conversation') return null;
  const { lineId, number } = route.params as RootRoutes['Conversation'];
  return getConversationId(lineId, number);
}
