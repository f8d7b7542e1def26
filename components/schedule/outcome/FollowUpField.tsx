import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { DatePickerSheet } from '@/components/schedule/pickers/DatePickerSheet';
import { useFormatters } from '@/components/session/useFormatters';
import { useToday } from '@/components/session/useNow';
import { addDays } from '@/domain/time';

const PRESET_DAY_COUNTS = [1, 3, 7] as const;

interface FollowUpFieldProps {
  day: string;
  onChange: (day: string) => void;
}

/** Chooses the due date of the follow-up to-do. */
export function FollowUpField({ day, onChange }: FollowUpFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDayLabel } = useFormatters();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const presets = PRESET_DAY_COUNTS.map((dayCount) => ({
    value: addDays(today, dayCount),
    label: t(`outcome.followUpIn.${dayCount}`),
  }));
  const isPreset = presets.some(({ value }) => value === day);
  return (
    <>
      <ChipGroup<string | null>
        isStretched
        label={t('outcome.followUp')}
        options={[
          ...presets,
          { value: null, label: isPreset ? t('outcome.followUpOther') : formatDayLabel(day) },
        ]}
        value={isPreset ? day : null}
        onChange={(value) => (value === null ? setIsPicking(true) : onChange(value))}
      />
      <DatePickerSheet
        isVisible={isPicking}
        day={day}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
