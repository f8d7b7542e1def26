import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/layout';
import { TabBarItem, type TabRoute } from './TabBarItem';
import { useTabBarHeight } from './useTabBarHeight';

interface TabBarProps extends BottomTabBarProps {
  badgeCountByRouteName: Record<string, number>;
}

/** Reads the `title` and `tabBarIcon` options of each tab screen. */
export function TabBar({
  state,
  descriptors,
  navigation,
  badgeCountByRouteName,
}: TabBarProps): ReactElement {
  const height = useTabBarHeight();
  const selectTab = useCallback(
    (route: TabRoute, isFocused: boolean) => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    },
    [navigation],
  );
  return (
    <View
      role="tablist"
      className="absolute inset-x-0 bottom-0 flex-row rounded-t-header border-t border-border bg-surface px-2"
      style={[SHADOWS.docked, { height }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options ?? {};
        return (
          <TabBarItem
            key={route.key}
            route={route}
            label={options.title ?? route.name}
            renderIcon={options.tabBarIcon}
            badgeCount={badgeCountByRouteName[route.name] ?? 0}
            isFocused={index === state.index}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}
