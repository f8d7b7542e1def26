import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/common/layout/TabBar';
import { useInboxBadgeCount } from '@/components/inbox/useInboxBadgeCount';
import { useOverdueTaskCount } from '@/components/tasks/useMyTasks';
import { useTabPreloading } from './useTabPreloading';

/** Reads the badge counts itself, so that a new count does not render the whole navigator. */
export function MainTabBar(props: BottomTabBarProps): ReactElement {
  const badgeCounts = { Inbox: useInboxBadgeCount(), Tasks: useOverdueTaskCount() };
  useTabPreloading(props.navigation);
  return <TabBar {...props} badgeCountByRouteName={badgeCounts} />;
}
