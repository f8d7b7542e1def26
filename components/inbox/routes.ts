import type { ScreenDefinition } from '@/components/navigation/routes';

export type InboxTabParams =
  { segment?: 'texts' | 'calls' | 'chats'; callFilter?: 'all' | 'missed' } | undefined;

export type InboxRoutes = {
  Conversation: { lineId: string; number: string; messageId?: string; suggestedText?: string };
  NewText: undefined;
};

export const inboxScreens: ScreenDefinition[] = [];
