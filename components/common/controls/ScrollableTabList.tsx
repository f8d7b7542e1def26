import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { formatLabelWithCount } from '@/components/common/accessibleLabels';
import type { OptionValue, SelectionOption, SelectionProps } from './selection';
import { SelectionPressable } from './SelectionPressable';

interface ScrollableTabListProps<Value extends OptionValue> extends SelectionProps<Value> {
  renderTab: (option: SelectionOption<Value>, isSelected: boolean) => ReactNode;
}

/** Tabs that share the available width. When they overflow it, the selected one is centred. */
export function ScrollableTabList<Value extends OptionValue>({
  options,
  value,
  onChange,
  renderTab,
}: ScrollableTabListProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centerByValue, setCenterByValue] = useState<Record<string, number>>({});
  const selectedCenter = centerByValue[String(value)];

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    const x = Math.max(0, selectedCenter - viewportWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedCenter, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-1"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      {options.map((option) => (
        <SelectionPressable
          key={option.value}
          role="tab"
          aria-label={formatLabelWithCount(option.label, option.count)}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenterByValue((centers) => ({
              ...centers,
              [String(option.value)]: layout.x + layout.width / 2,
            }))
          }
          className="min-h-11 min-w-11 grow justify-center"
        >
          {renderTab(option, option.value === value)}
        </SelectionPressable>
      ))}
    </ScrollView>
  );
}
