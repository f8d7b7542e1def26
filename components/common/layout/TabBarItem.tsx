import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Gradient } from '@/components/common/Gradient';
import { formatLabelWithCount } from '@/components/common/accessibleLabels';
import { SelectionPressable } from '@/components/common/controls/SelectionPressable';
import { CountBadge } from '@/components/common/indicators/CountBadge';
import { useColors } from '@/components/common/theme/useColors';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

const ICON_SIZE = 24;

interface TabBarItemProps {
  label: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  badgeCount: number;
  isFocused: boolean;
  onPressIn: () => void;
  onPress: () => void;
}

export function TabBarItem({
  label,
  renderIcon,
  badgeCount,
  isFocused,
  onPressIn,
  onPress,
}: TabBarItemProps): ReactElement {
  const colors = useColors();
  const iconColor = isFocused ? colors.onPrimary : colors.textSecondary;
  return (
    <SelectionPressable
      role="tab"
      aria-label={formatLabelWithCount(label, badgeCount)}
      isSelected={isFocused}
      onPressIn={onPressIn}
      onPress={onPress}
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
}
