import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { formatLabelWithValue } from '@/components/common/accessibleLabels';
import { Switch } from '@/components/common/controls/Switch';
import { RowFrame } from '@/components/common/lists/RowFrame';
import { TimePickerSheet } from '@/components/schedule/pickers/TimePickerSheet';
import { isValidPeriod } from '@/domain/admin/settingFields';
import type { OpeningPeriod } from '@/domain/collections/lines';
import { formatMinuteOfDay } from '@/domain/time';
import { formatWeekday } from './hoursText';

const END_OF_DAY_MINUTE = 24 * 60;
const TIME_FIELDS = ['open_minute', 'close_minute'] as const;

type TimeField = (typeof TIME_FIELDS)[number];

interface WeekdayHoursRowProps {
  weekday: number;
  /** Undefined on a closed day. */
  period: OpeningPeriod | undefined;
  onChange: (period: OpeningPeriod | null) => void;
}

export function createDefaultPeriod(weekday: number): OpeningPeriod {
  return { weekday, open_minute: 8 * 60, close_minute: 17 * 60 };
}

export function WeekdayHoursRow({ weekday, period, onChange }: WeekdayHoursRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const [editedField, setEditedField] = useState<TimeField | null>(null);
  const day = formatWeekday(weekday, 'EEEE');
  const isInvalid = period !== undefined && !isValidPeriod(period);

  function changeTime(minuteOfDay: number): void {
    if (!period || !editedField) return;
    const isClosingAtMidnight = editedField === 'close_minute' && minuteOfDay === 0;
    onChange({ ...period, [editedField]: isClosingAtMidnight ? END_OF_DAY_MINUTE : minuteOfDay });
  }

  return (
    <RowFrame dividerInset={0}>
      <View className="min-h-[60px] flex-row items-center gap-2 py-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
          <AppText variant="label" className="min-w-11">
            {formatWeekday(weekday, 'EEE')}
          </AppText>
          {period ? (
            TIME_FIELDS.map((field, index) => (
              <Fragment key={field}>
                {index > 0 && <AppText color="textSecondary">–</AppText>}
                <Button
                  label={formatMinuteOfDay(period[field])}
                  aria-label={formatLabelWithValue(
                    t(`hours.${field}`, { day }),
                    formatMinuteOfDay(period[field]),
                  )}
                  variant="subtle"
                  tone={isInvalid ? 'danger' : 'accent'}
                  size="compact"
                  onPress={() => setEditedField(field)}
                />
              </Fragment>
            ))
          ) : (
            <AppText color="textSecondary">{t('hours.closed')}</AppText>
          )}
        </View>
        <Switch
          label={t('hours.openOn', { day })}
          isChecked={period !== undefined}
          onChange={(isOpen) => onChange(isOpen ? createDefaultPeriod(weekday) : null)}
        />
      </View>
      {isInvalid && (
        <AppText role="alert" variant="footnote" color="danger" className="pb-2">
          {t('hours.invalid')}
        </AppText>
      )}
      <TimePickerSheet
        isVisible={editedField !== null}
        title={t(`hours.${editedField ?? 'open_minute'}`, { day })}
        minuteOfDay={period && editedField ? period[editedField] : 0}
        onSelect={changeTime}
        onClose={() => setEditedField(null)}
      />
    </RowFrame>
  );
}
