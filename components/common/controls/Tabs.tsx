import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ScrollableTabList } from './ScrollableTabList';
import type { OptionValue, SelectionOption, SelectionProps } from './selection';

/** Underlined tabs that span the screen. */
export function Tabs<Value extends OptionValue>(props: SelectionProps<Value>): ReactElement {
  return (
    <View className="border-b border-border">
      <ScrollableTabList<Value> {...props} renderTab={renderTab} />
    </View>
  );
}

function renderTab(
  { label, count = 0 }: SelectionOption<OptionValue>,
  isSelected: boolean,
): ReactElement {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <View className="min-h-[46px] flex-row items-center gap-1 self-center px-3">
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {count > 0 && (
        <AppText variant="footnote" weight="medium" color={color}>
          {count}
        </AppText>
      )}
      {isSelected && (
        <View className="absolute inset-x-0 bottom-0 h-[3px] rounded-t-sm bg-primary" />
      )}
    </View>
  );
}
