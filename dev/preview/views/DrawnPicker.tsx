import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { Field } from '@/components/common/forms/Field';
import type { InlinePickerProps } from '@/services/schedule/nativeViews';
import { DrawnMonthPicker } from './DrawnMonthPicker';
import { PickerCell } from './PickerCell';

const CLOCK_POSITIONS = Array.from({ length: 12 }, (_, index) => index);
const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

/** Stands in for the operating system's date and time picker. */
export function DrawnPicker({ mode, value, onChange }: InlinePickerProps): ReactElement {
  if (mode === 'date') return <DrawnMonthPicker value={value} onChange={onChange} />;

  const clockHour = value.getHours() % 12;
  const periodStartHour = value.getHours() - clockHour;
  return (
    <View className="gap-3">
      <Field label="Hour">
        <View role="radiogroup" aria-label="Hour" className="flex-row flex-wrap">
          {CLOCK_POSITIONS.map((hour) => (
            <PickerCell
              key={hour}
              text={String(hour || 12)}
              columnCount={6}
              isSelected={hour === clockHour}
              onPress={() => onChange(set(value, { hours: periodStartHour + hour }))}
            />
          ))}
        </View>
      </Field>
      <Field label="Minute">
        <View role="radiogroup" aria-label="Minute" className="flex-row flex-wrap">
          {CLOCK_POSITIONS.map((position) => position * 5).map((minutes) => (
            <PickerCell
              key={minutes}
              text={`:${String(minutes).padStart(2, '0')}`}
              columnCount={6}
              isSelected={minutes === value.getMinutes()}
              onPress={() => onChange(set(value, { minutes }))}
            />
          ))}
        </View>
      </Field>
      <ChipGroup
        isStretched
        options={PERIOD_OPTIONS}
        value={periodStartHour}
        onChange={(startHour) => onChange(set(value, { hours: startHour + clockHour }))}
      />
    </View>
  );
}
