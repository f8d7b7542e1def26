import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectField } from '@/components/common/forms/SelectField';
import { TimePickerSheet } from '@/components/schedule/pickers/TimePickerSheet';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useWorkspace } from '@/components/session/contexts';
import { getDay, getInstant, getMinuteOfDay } from '@/domain/time';
import { AssigneeField } from './AssigneeField';
import { DayField } from './DayField';
import { DurationField } from './DurationField';
import { OverlapBanner } from './OverlapBanner';
import { SuggestedTimes } from './SuggestedTimes';
import type { VisitSlotState } from './useVisitSlot';

/** The date, time, duration and assignee of a visit, with its overlaps and suggested times. */
export function SlotFields({ state }: { state: VisitSlotState }): ReactElement {
  const { t } = useTranslation('schedule');
  const { timezone } = useWorkspace().organisation;
  const { formatTime, formatTimezoneLabel } = useVisitFormatters();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { slot, overlaps, isInPast } = state;
  const day = getDay(slot.start, timezone);

  return (
    <>
      <View className="flex-row gap-2.5">
        <DayField
          label={t('booking.date')}
          day={day}
          warning={isInPast ? t('booking.inPast') : undefined}
          onChange={state.setDay}
          className="flex-1"
        />
        <SelectField
          label={t('booking.time')}
          value={formatTime(slot.start)}
          hint={formatTimezoneLabel(slot.start) ?? undefined}
          hasWarning={overlaps.length > 0}
          onPress={() => setIsPickingTime(true)}
          className="flex-1"
        />
      </View>
      <OverlapBanner slot={slot} overlaps={overlaps} />
      <SuggestedTimes
        suggestions={state.suggestions}
        selectedStart={slot.start}
        onSelect={state.setStart}
      />
      <DurationField
        text={state.durationText}
        isValid={state.isDurationValid}
        onChange={state.setDurationText}
      />
      <AssigneeField
        label={t('booking.assignee')}
        assigneeId={slot.assignee_id}
        onChange={(id) => state.setAssigneeId(id ?? slot.assignee_id)}
      />
      <TimePickerSheet
        isVisible={isPickingTime}
        minuteOfDay={getMinuteOfDay(slot.start, timezone)}
        onSelect={(minuteOfDay) => state.setStart(getInstant(day, minuteOfDay, timezone))}
        onClose={() => setIsPickingTime(false)}
      />
    </>
  );
}
