import type { ScreenDefinition } from '@/components/navigation/routes';

export type ChatRoutes = {
  TeamChat: { chatId: string };
  NewChat: undefined;
};

export const chatScreens: ScreenDefinition[] = [];
