import type { ScreenDefinition } from '@/components/navigation/routes';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens: ScreenDefinition[] = [];
