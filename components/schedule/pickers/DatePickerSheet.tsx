import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from './PickerSheet';

interface DatePickerSheetProps {
  isVisible: boolean;
  /** The `YYYY-MM-DD` day that is selected when the picker opens. */
  day: string;
  title?: string;
  /** Called after `onClose`. */
  onSelect: (day: string) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  day,
  title,
  onSelect,
  ...sheetProps
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <PickerSheet
      {...sheetProps}
      mode="date"
      title={title ?? t('pickers.date')}
      // Noon exists on every day in every timezone; midnight does not.
      value={parseISO(`${day}T12:00`)}
      onSelect={(date) => onSelect(format(date, 'yyyy-MM-dd'))}
    />
  );
}
