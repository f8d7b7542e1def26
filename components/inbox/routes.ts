import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { NewTextScreen } from './NewTextScreen';
import { ConversationScreen } from './conversation/ConversationScreen';

/** A link without `lineId` clears the line filter, which could otherwise hide its target. */
export type InboxTabParams =
  | { segment?: 'texts' | 'calls' | 'chats'; callFilter?: 'all' | 'missed'; lineId?: string }
  | undefined;

export type InboxRoutes = {
  Conversation: { lineId: string; number: string; messageId?: string; suggestedText?: string };
  NewText: undefined;
};

export const inboxScreens: ScreenDefinition[] = [
  defineScreen({
    name: 'Conversation',
    component: ConversationScreen,
    path: 'conversations/:lineId/:number',
  }),
  defineScreen({ name: 'NewText', component: NewTextScreen, options: MODAL_OPTIONS }),
];
