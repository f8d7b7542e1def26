import { useState, type ReactElement } from 'react';
import type { FieldProps } from '@/components/common/forms/Field';
import { SelectField } from '@/components/common/forms/SelectField';
import { DatePickerSheet } from '@/components/schedule/pickers/DatePickerSheet';
import { useFormatters } from '@/components/session/useFormatters';

interface DayFieldProps extends FieldProps {
  label: string;
  day: string;
  onChange: (day: string) => void;
}

export function DayField({ day, onChange, ...fieldProps }: DayFieldProps): ReactElement {
  const { formatDayLabel } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField {...fieldProps} value={formatDayLabel(day)} onPress={() => setIsPicking(true)} />
      <DatePickerSheet
        isVisible={isPicking}
        day={day}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
