import { defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Notifications', component: NotificationsScreen, path: 'notifications' }),
];
