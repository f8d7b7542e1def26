import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/common/Icon';

/** Returns the `tabBarIcon` option of a tab screen. */
export function createTabBarIcon(
  focusedIcon: IconName,
  unfocusedIcon: IconName,
): (state: { focused: boolean }) => ReactElement {
  return function renderTabBarIcon({ focused }) {
    return focused ? (
      <Icon name={focusedIcon} size={21} color="onPrimary" />
    ) : (
      <Icon name={unfocusedIcon} size={24} />
    );
  };
}
