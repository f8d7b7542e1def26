import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { useToday } from '@/components/session/useNow';
import { formatDay } from '@/domain/time';
import { WeekStrip } from './WeekStrip';
import { DatePickerSheet } from './pickers/DatePickerSheet';
import type { ScheduleSelection } from './routes';

const VIEWS = ['route', 'calendar'] as const;

export interface ScheduleSelectionProps {
  selection: ScheduleSelection;
  onChange: (changes: Partial<ScheduleSelection>) => void;
}

export function ScheduleHeader({ selection, onChange }: ScheduleSelectionProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [isPickingDay, setIsPickingDay] = useState(false);
  const isCurrentYear = formatDay(useToday(), 'yyyy') === formatDay(selection.day, 'yyyy');
  const monthPattern = useIsNarrowWindow() ? 'MMM' : 'MMMM';
  const selectDay = (day: string): void => onChange({ day });

  return (
    <>
      <GradientHeader
        variant="large"
        title={formatDay(selection.day, isCurrentYear ? monthPattern : 'MMM ’yy')}
        onTitlePress={() => setIsPickingDay(true)}
        actions={
          <SegmentedControl
            options={VIEWS.map((view) => ({ value: view, label: t(`views.${view}`) }))}
            value={selection.view}
            onChange={(view) => onChange({ view })}
          />
        }
      >
        <WeekStrip
          selectedDay={selection.day}
          assigneeId={selection.assigneeId}
          onSelect={selectDay}
        />
      </GradientHeader>
      <DatePickerSheet
        isVisible={isPickingDay}
        day={selection.day}
        onSelect={selectDay}
        onClose={() => setIsPickingDay(false)}
      />
    </>
  );
}
