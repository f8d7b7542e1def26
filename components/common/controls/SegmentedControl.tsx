import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/indicators/CountBadge';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { DURATIONS_MS } from '@/constants/motion';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { ScrollableTabList } from './ScrollableTabList';
import type { OptionValue, SelectionOption, SelectionProps } from './selection';

const INDICATOR_STYLE = {
  position: 'absolute',
  inset: 0,
  transitionProperty: 'opacity',
  transitionDuration: DURATIONS_MS.selection,
  transitionTimingFunction: 'ease-out',
} as const;

/** Pill-shaped tabs for a GradientHeader. */
export function SegmentedControl<Value extends OptionValue>({
  className = '',
  ...selectionProps
}: SelectionProps<Value> & { className?: string }): ReactElement {
  return (
    <View className={`overflow-hidden rounded-pill bg-header-control ${className}`}>
      <ScrollableTabList<Value>
        {...selectionProps}
        renderTab={(option, isSelected) => <Segment {...option} isSelected={isSelected} />}
      />
    </View>
  );
}

const Segment = memo(function Segment({
  label,
  count = 0,
  isSelected,
}: SelectionOption<OptionValue> & { isSelected: boolean }): ReactElement {
  const spacingClassName = useIsNarrowWindow() ? 'gap-1 px-2.5' : 'gap-1.5 px-3';
  return (
    <View className={`my-1 min-h-9 flex-row items-center justify-center ${spacingClassName}`}>
      <Animated.View style={[INDICATOR_STYLE, { opacity: isSelected ? 1 : 0 }]}>
        <View className="flex-1 rounded-pill bg-selected" />
      </Animated.View>
      <AppText
        variant="subhead"
        weight="semibold"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        color={isSelected ? 'onSelected' : 'onPrimary'}
      >
        {label}
      </AppText>
      <CountBadge count={count} background={isSelected ? 'gradientStart' : 'onPrimarySubtle'} />
    </View>
  );
});
