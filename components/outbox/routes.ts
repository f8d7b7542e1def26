import { defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { OutboxScreen } from './OutboxScreen';

export type OutboxRoutes = { Outbox: undefined };

export const outboxScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Outbox', component: OutboxScreen, path: 'outbox' }),
];
