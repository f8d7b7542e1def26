import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardScreen } from '@/components/board/BoardScreen';
import { FloatingBar } from '@/components/common/layout/FloatingBar';
import { createTabBarIcon } from '@/components/common/layout/createTabBarIcon';
import { ErrorBoundary } from '@/components/common/states/ErrorBoundary';
import { CreateButton } from '@/components/home/CreateButton';
import { HomeScreen } from '@/components/home/HomeScreen';
import { InboxScreen } from '@/components/inbox/InboxScreen';
import type { TabRoutes } from '@/components/navigation/routes';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';
import { TasksScreen } from '@/components/tasks/TasksScreen';
import { MainTabBar } from './MainTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Home: createTabBarIcon('home', 'home-outline'),
  Inbox: createTabBarIcon('chatbubbles', 'chatbubbles-outline'),
  Schedule: createTabBarIcon('calendar', 'calendar-outline'),
  Board: createTabBarIcon('board', 'board-outline'),
  Tasks: createTabBarIcon('checkbox', 'checkbox-outline'),
};

export function MainTabs(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <MainTabBar {...props} />}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`tabs.${route.name}`),
          tabBarIcon: TAB_ICONS[route.name],
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Inbox" component={InboxScreen} />
        <Tab.Screen name="Schedule" component={ScheduleScreen} />
        <Tab.Screen name="Board" component={BoardScreen} />
        <Tab.Screen name="Tasks" component={TasksScreen} />
      </Tab.Navigator>
      <FloatingBar>
        <OutboxPill />
        <CreateButton />
      </FloatingBar>
    </>
  );
}
