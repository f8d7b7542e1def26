import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationOptions, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { BoardRoutes, BoardTabParams } from '@/components/board/routes';
import type { CallRoutes } from '@/components/calls/routes';
import type { ChatRoutes } from '@/components/chat/routes';
import type { CustomerRoutes } from '@/components/customers/routes';
import type { ImportRoutes } from '@/components/imports/routes';
import type { InboxRoutes, InboxTabParams } from '@/components/inbox/routes';
import type { MediaRoutes } from '@/components/media/routes';
import type { NotificationRoutes } from '@/components/notifications/routes';
import type { OutboxRoutes } from '@/components/outbox/routes';
import type { ReviewRoutes } from '@/components/reviews/routes';
import type { ScheduleRoutes, ScheduleTabParams } from '@/components/schedule/routes';
import type { SearchRoutes } from '@/components/search/routes';
import type { SettingsRoutes } from '@/components/settings/routes';
import type { TaskRoutes, TasksTabParams } from '@/components/tasks/routes';

export type TabRoutes = {
  Home: undefined;
  Inbox: InboxTabParams;
  Schedule: ScheduleTabParams;
  Board: BoardTabParams;
  Tasks: TasksTabParams;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & BoardRoutes &
  CallRoutes &
  ChatRoutes &
  CustomerRoutes &
  ImportRoutes &
  InboxRoutes &
  MediaRoutes &
  NotificationRoutes &
  OutboxRoutes &
  ReviewRoutes &
  ScheduleRoutes &
  SearchRoutes &
  SettingsRoutes &
  TaskRoutes;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation's documented way to type useNavigation. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
/* eslint-enable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<RootRoutes>
>;

export interface ScreenDefinition {
  name: keyof RootRoutes;
  component: ComponentType;
  /** The deep link after `porchline://`, as in `visits/:visitId`. Opening it must change nothing. */
  path?: string;
  options?: StackNavigationOptions;
}

/** A form that slides up over the current screen. */
export const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** Checks that `component` accepts the parameters of route `name`. */
export function defineScreen<Name extends keyof RootRoutes>(
  screen: Omit<ScreenDefinition, 'name' | 'component'> & {
    name: Name;
    component: ComponentType<ScreenProps<NoInfer<Name>>>;
  },
): ScreenDefinition {
  return { ...screen, component: screen.component as ComponentType };
}
