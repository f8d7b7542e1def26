import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { TextField } from '@/components/common/forms/TextField';
import { formatDuration } from '@/components/schedule/visitText';

const PRESETS_MIN = [30, 60, 90, 120];

interface DurationFieldProps {
  /** A number of minutes, as typed. */
  text: string;
  isValid: boolean;
  onChange: (text: string) => void;
}

export function DurationField({ text, isValid, onChange }: DurationFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [isCustom, setIsCustom] = useState(false);
  if (!isCustom && !PRESETS_MIN.includes(Number(text))) setIsCustom(true);

  function selectPreset(minutes: number | null): void {
    setIsCustom(minutes === null);
    if (minutes !== null) onChange(String(minutes));
  }

  return (
    <>
      <ChipGroup<number | null>
        isStretched
        label={t('booking.duration')}
        options={[
          ...PRESETS_MIN.map((minutes) => ({
            value: minutes,
            label:
              minutes % 60 === 0 ? formatDuration(minutes) : t('duration.minutes', { minutes }),
          })),
          { value: null, label: t('booking.otherDuration') },
        ]}
        value={isCustom ? null : Number(text)}
        onChange={selectPreset}
      />
      {isCustom && (
        <TextField
          label={t('booking.minutes')}
          icon="timer-outline"
          value={text}
          keyboardType="number-pad"
          selectTextOnFocus
          hint={t('booking.minutesHint')}
          error={isValid ? undefined : t('errors.visit_duration_invalid')}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
