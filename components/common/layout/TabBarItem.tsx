import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Gradient } from '@/components/common/Gradient';
import { formatLabelWithCount } from '@/components/common/accessibleLabels';
import { SelectionPressable } from '@/components/common/controls/SelectionPressable';
import { CountBadge } from '@/components/common/indicators/CountBadge';
import { useColors } from '@/components/common/theme/useColors';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

const ICON_SIZE = 24;

export type TabRoute = BottomTabBarProps['state']['routes'][number];

interface TabBarItemProps {
  route: TabRoute;
  label: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  badgeCount: number;
  isFocused: boolean;
  onPress: (route: TabRoute, isFocused: boolean) => void;
}

export const TabBarItem = memo(function TabBarItem({
  route,
  label,
  renderIcon,
  badgeCount,
  isFocused,
  onPress,
}: TabBarItemProps): ReactElement {
  const colors = useColors();
  const iconColor = isFocused ? colors.onPrimary : colors.textSecondary;
  return (
    <SelectionPressable
      role="tab"
      aria-label={formatLabelWithCount(label, badgeCount)}
      isSelected={isFocused}
      onPress={() => onPress(route, isFocused)}
      className="flex-1 items-center gap-px pt-[7px]"
    >
      <View className="h-[38px] w-[38px] items-center justify-center">
        {isFocused && <Gradient className="absolute inset-0 overflow-hidden rounded-pill" />}
        {renderIcon?.({ focused: isFocused, color: iconColor, size: ICON_SIZE })}
      </View>
      <AppText
        variant="caption"
        weight={isFocused ? 'bold' : 'medium'}
        color={isFocused ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
      {badgeCount > 0 && !isFocused && (
        <View className="absolute left-1/2 top-[3px] ml-1.5 rounded-pill bg-surface p-0.5">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </SelectionPressable>
  );
});
