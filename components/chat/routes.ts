import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { ChatDetailsScreen } from './ChatDetailsScreen';
import { NewChatScreen } from './NewChatScreen';
import { TeamChatScreen } from './TeamChatScreen';

export type ChatRoutes = {
  TeamChat: { chatId: string };
  ChatDetails: { chatId: string };
  NewChat: undefined;
};

export const chatScreens: ScreenDefinition[] = [
  defineScreen({ name: 'TeamChat', component: TeamChatScreen, path: 'chats/:chatId' }),
  defineScreen({ name: 'ChatDetails', component: ChatDetailsScreen }),
  defineScreen({ name: 'NewChat', component: NewChatScreen, options: MODAL_OPTIONS }),
];
