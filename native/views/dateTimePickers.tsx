import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { InlinePickerProps, PickerOptions } from '@/services/schedule/nativeViews';

const MINUTE_INTERVAL = 5;

export function IosPicker({
  mode,
  value,
  isDark,
  accentColor,
  onChange,
}: InlinePickerProps): ReactElement {
  return (
    <DateTimePicker
      testID="date-time-picker"
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      minuteInterval={MINUTE_INTERVAL}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export function openAndroidPicker({ mode, value }: PickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minuteInterval: MINUTE_INTERVAL,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
