import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/lists/ListRow';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { useDescribeOverlaps } from '@/components/schedule/booking/useDescribeOverlaps';
import { useMoveVisit } from '@/components/schedule/move/useMoveVisit';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useMemberOptions } from '@/components/session/useMemberOptions';
import { findOverlappingVisits, getVisitEndMs } from '@/domain/visits/visitTime';
import { visitsInRangeQuery, type VisitWithCustomer } from '@/services/schedule/visits.queries';

/** Shows who is going. On a scheduled visit, it opens a list of teammates and who is free. */
export function AssigneeRow({ visit }: VisitProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { user } = useWorkspace();
  const { formatVisitTime } = useVisitFormatters();
  const { getFullName } = useMemberNames();
  const memberOptions = useMemberOptions();
  const describeOverlaps = useDescribeOverlaps();
  const confirm = useConfirm();
  const moveVisit = useMoveVisit();
  const [isPicking, setIsPicking] = useState(false);
  const { data: concurrentVisits = [] } = useLocalQuery(visitsInRangeQuery, {
    startMs: visit.start,
    endMs: getVisitEndMs(visit),
    assigneeId: null,
  });
  const assigneeName = getFullName(visit.assignee_id);
  const isScheduled = visit.status === 'scheduled';

  function findOverlaps(assigneeId: string): VisitWithCustomer[] {
    return findOverlappingVisits({ ...visit, assignee_id: assigneeId }, concurrentVisits);
  }

  function describeAvailability(assigneeId: string): string {
    const [overlap] = findOverlaps(assigneeId);
    return overlap ? t('reassign.busy', { range: formatVisitTime(overlap) }) : t('reassign.free');
  }

  async function assignTo(assigneeId: string): Promise<void> {
    if (assigneeId === visit.assignee_id) return;
    const name = getFullName(assigneeId);
    const overlaps = findOverlaps(assigneeId);
    const isConfirmed =
      overlaps.length === 0 ||
      (await confirm({
        icon: 'warning',
        title: t('reassign.overlapTitle', { name }),
        message: describeOverlaps(overlaps),
        confirmLabel: t('reassign.confirm'),
      }));
    if (isConfirmed && (await moveVisit(visit, { ...visit, assignee_id: assigneeId }, null))) {
      showToast({ tone: 'success', message: t('reassign.saved', { name }) });
    }
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={assigneeName} />}
        title={
          visit.assignee_id === user.id
            ? t('visit.assignedToYou')
            : t('visit.assignedTo', { name: assigneeName })
        }
        subtitle={
          visit.owner_id === user.id
            ? t('visit.bookedByYou')
            : t('visit.bookedBy', { name: getFullName(visit.owner_id) })
        }
        hasChevron={isScheduled}
        onPress={isScheduled ? () => setIsPicking(true) : undefined}
      />
      <OptionSheet
        isVisible={isPicking}
        title={t('booking.assigneeTitle')}
        options={memberOptions.map((option) => ({
          ...option,
          subtitle: describeAvailability(option.value),
        }))}
        value={visit.assignee_id}
        onChange={assignTo}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
