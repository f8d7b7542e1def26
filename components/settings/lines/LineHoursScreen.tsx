import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { isValidPeriod } from '@/domain/admin/settingFields';
import type { OpeningPeriod } from '@/domain/collections/lines';
import { updateLine } from '@/domain/requests/admin';
import { WeekdayHoursRow, createDefaultPeriod } from './WeekdayHoursRow';
import { WEEKDAYS } from './hoursText';

const DEFAULT_PERIODS = WEEKDAYS.slice(0, 5).map(createDefaultPeriod);

export function LineHoursScreen({ navigation, route }: ScreenProps<'LineHours'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { lineId } = route.params;
  const line = useWorkspace().lines.find(({ id }) => id === lineId);
  const isOnline = useIsOnline();
  const { send, isPending } = useRequest(updateLine);
  const [initialHours] = useState(line?.business_hours ?? null);
  const [isAlwaysOpen, setIsAlwaysOpen] = useState(initialHours === null);
  const [periods, setPeriods] = useState(initialHours ?? DEFAULT_PERIODS);
  const hours = isAlwaysOpen ? null : periods;
  const { allowLeaving } = useDiscardConfirmation(hours !== initialHours);
  const isValid = isAlwaysOpen || periods.every(isValidPeriod);
  const validityHint = isValid ? undefined : t('hours.invalidHint');

  function replacePeriod(weekday: number, period: OpeningPeriod | null): void {
    const otherPeriods = periods.filter((candidate) => candidate.weekday !== weekday);
    setPeriods(period ? [...otherPeriods, period] : otherPeriods);
  }

  async function saveHours(): Promise<void> {
    if (!(await send({ line_id: lineId, business_hours: hours }))) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<PlainHeader title={t('hours.title')} subtitle={line?.label} />}
      footerHint={isOnline ? validityHint : t('common:offline.needsConnection')}
      footer={
        <Button
          label={t('hours.save')}
          isLoading={isPending}
          isDisabled={!isOnline || !isValid}
          onPress={saveHours}
        />
      }
    >
      <RowGroup variant="plain" className="-mt-2">
        <SwitchRow
          title={t('hours.alwaysOpen')}
          subtitle={t(isAlwaysOpen ? 'hours.alwaysOpenHint' : 'hours.limitedHint')}
          isChecked={isAlwaysOpen}
          onChange={setIsAlwaysOpen}
        />
        {!isAlwaysOpen &&
          WEEKDAYS.map((weekday) => (
            <WeekdayHoursRow
              key={weekday}
              weekday={weekday}
              period={periods.find((period) => period.weekday === weekday)}
              onChange={(period) => replacePeriod(weekday, period)}
            />
          ))}
      </RowGroup>
    </FormScreen>
  );
}
