import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import type { InlinePickerProps } from '@/services/schedule/nativeViews';
import { PickerCell } from './PickerCell';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function DrawnMonthPicker({
  value,
  onChange,
}: Pick<InlinePickerProps, 'value' | 'onChange'>): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(value));
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <AppText variant="headline" className="flex-1">
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-back"
          tone="accent"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          tone="accent"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="flex-row">
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            className="flex-1 text-center"
          >
            {weekday}
          </AppText>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label="Day"
        className="min-h-[264px] flex-row flex-wrap content-start"
      >
        <View style={{ width: `${(100 * month.getDay()) / WEEKDAYS.length}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((date) => (
          <PickerCell
            key={date.getDate()}
            text={String(date.getDate())}
            label={format(date, 'MMMM d, yyyy')}
            columnCount={WEEKDAYS.length}
            isSelected={isSameDay(date, value)}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}
