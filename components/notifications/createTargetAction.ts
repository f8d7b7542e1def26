import { StackActions, type StackActionType } from '@react-navigation/native';
import type { RootRoutes } from '@/components/navigation/routes';
import type { StoredDocument } from '@/domain/collections/defineCollection';
import { parseDocument } from '@/domain/documents';
import type { AlertData } from '@/domain/push/alertPush';

/** Returns the navigation action that shows a notification's `target`. */
export function createTargetAction(
  { target_type, source_id }: AlertData,
  target: StoredDocument,
): StackActionType {
  switch (target_type) {
    case 'chat':
      return pushScreen('TeamChat', { chatId: target.id });
    case 'card':
      return pushScreen('Card', { cardId: target.id, noteId: source_id ?? undefined });
    case 'todo':
      return pushScreen('Todo', { todoId: target.id });
    case 'visit':
      return pushScreen('Visit', { visitId: target.id });
    case 'review':
      return pushScreen('Reviews', { reviewId: target.id });
    case 'conversation': {
      const { line_id, number } = parseDocument('conversations', target);
      return pushScreen('Conversation', { lineId: line_id, number });
    }
    case 'call':
      return StackActions.popTo('Tabs', {
        screen: 'Inbox',
        params: { segment: 'calls', callFilter: 'missed' },
      } satisfies RootRoutes['Tabs']);
  }
}

/** Pushing, unlike navigating, never gives the screen on top another record's parameters. */
function pushScreen<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
): StackActionType {
  return StackActions.push(name, params);
}
