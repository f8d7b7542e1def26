import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { DatePickerSheet } from '@/components/schedule/pickers/DatePickerSheet';
import { useFormatters } from '@/components/session/useFormatters';
import { useToday } from '@/components/session/useNow';
import { addDays } from '@/domain/time';

const NO_DATE = 'none';
const CUSTOM_DATE = 'custom';

interface DueDateChipsProps {
  value: string | null;
  onChange: (day: string | null) => void;
}

export function DueDateChips({ value, onChange }: DueDateChipsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const { formatDayLabel } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const presetDays = [today, addDays(today, 1)];
  const isCustomDate = value !== null && !presetDays.includes(value);

  function selectOption(option: string): void {
    if (option === CUSTOM_DATE) setIsPickerVisible(true);
    else onChange(option === NO_DATE ? null : option);
  }

  return (
    <>
      <ChipGroup
        label={t('form.due')}
        isStretched
        value={isCustomDate ? CUSTOM_DATE : (value ?? NO_DATE)}
        onChange={selectOption}
        options={[
          { value: NO_DATE, label: t('form.noDate') },
          ...presetDays.map((day) => ({ value: day, label: formatDayLabel(day) })),
          { value: CUSTOM_DATE, label: isCustomDate ? formatDayLabel(value) : t('form.pickDate') },
        ]}
      />
      <DatePickerSheet
        isVisible={isPickerVisible}
        title={t('form.due')}
        day={value ?? today}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
