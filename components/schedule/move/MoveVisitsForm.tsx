import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useExclusiveAction } from '@/components/common/forms/useExclusiveAction';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { AssigneeField } from '@/components/schedule/booking/AssigneeField';
import { DayField } from '@/components/schedule/booking/DayField';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useNow } from '@/components/session/useNow';
import { DAY_MS, countDaysBetween, getDayRange } from '@/domain/time';
import { planMoves } from '@/domain/visits/bulkMove';
import { isUpcoming } from '@/domain/visits/visitTime';
import { visitsInRangeQuery, type VisitWithCustomer } from '@/services/schedule/visits.queries';
import { MoveVisitList } from './MoveVisitList';
import { useSaveMoves } from './useSaveMoves';

interface MoveVisitsFormProps {
  day: string;
  /** The scheduled visits of `day`. */
  visits: VisitWithCustomer[];
}

export function MoveVisitsForm({ day, visits }: MoveVisitsFormProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { timezone } = useWorkspace().organisation;
  const nowMs = useNow();
  const saveMoves = useSaveMoves();
  const [selectedIds, setSelectedIds] = useState(() =>
    visits.filter((visit) => isUpcoming(visit, nowMs)).map(({ id }) => id),
  );
  const [targetDay, setTargetDay] = useState(day);
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const [shouldText, setShouldText] = useState(false);

  const { startMs, endMs } = getDayRange(targetDay, timezone);
  // A visit that crosses midnight can overlap one on a neighbouring day.
  const { currentData: existingVisits } = useLocalQuery(visitsInRangeQuery, {
    startMs: startMs - DAY_MS,
    endMs: endMs + DAY_MS,
    assigneeId,
  });
  const dayOffset = countDaysBetween(day, targetDay);
  const changedVisits = visits
    .filter((visit) => selectedIds.includes(visit.id))
    .filter(
      (visit) => dayOffset !== 0 || (assigneeId !== null && assigneeId !== visit.assignee_id),
    );
  const moves = existingVisits
    ? planMoves(changedVisits, existingVisits, { dayOffset, assigneeId }, timezone)
    : [];
  const missingChoiceHint = t(selectedIds.length === 0 ? 'move.pickVisits' : 'move.pickTarget');

  const submitMoves = useExclusiveAction(async () => {
    if (await saveMoves(moves, shouldText && dayOffset !== 0)) navigation.goBack();
  });

  return (
    <FormScreen
      title={t('move.title')}
      footerHint={changedVisits.length === 0 ? missingChoiceHint : t('move.keepsTimes')}
      footer={
        <Button
          label={t('move.save', { count: changedVisits.length })}
          isDisabled={moves.length === 0}
          onPress={submitMoves}
        />
      }
    >
      <DayField label={t('move.day')} day={targetDay} onChange={setTargetDay} />
      <AssigneeField
        label={t('move.assignee')}
        nullLabel={t('move.sameAssignee')}
        assigneeId={assigneeId}
        onChange={setAssigneeId}
      />
      {dayOffset !== 0 && (
        <SwitchRow
          variant="plain"
          title={t('move.tell')}
          subtitle={t('move.tellDetail')}
          isChecked={shouldText}
          onChange={setShouldText}
        />
      )}
      <MoveVisitList
        visits={visits}
        moves={moves}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </FormScreen>
  );
}
