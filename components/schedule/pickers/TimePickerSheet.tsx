import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from './PickerSheet';

interface TimePickerSheetProps {
  isVisible: boolean;
  /** The wall-clock time that is selected when the picker opens, in minutes from 00:00. */
  minuteOfDay: number;
  title?: string;
  /** Called after `onClose`. */
  onSelect: (minuteOfDay: number) => void;
  onClose: () => void;
}

export function TimePickerSheet({
  minuteOfDay,
  title,
  onSelect,
  ...sheetProps
}: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <PickerSheet
      {...sheetProps}
      mode="time"
      title={title ?? t('pickers.time')}
      // A fixed day without a clock change keeps the phone's timezone from shifting the time.
      value={new Date(2024, 0, 10, 0, minuteOfDay)}
      onSelect={(date) => onSelect(date.getHours() * 60 + date.getMinutes())}
    />
  );
}
