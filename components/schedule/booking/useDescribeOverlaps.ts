import { useTranslation } from 'react-i18next';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useWorkspace } from '@/components/session/contexts';
import { useMemberNames } from '@/components/session/useMemberNames';
import { getFirstName } from '@/domain/names';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';

/** Returns a function that writes "You’re with Owen Castillo 2:00–3:30 PM." for each visit. */
export function useDescribeOverlaps(): (visits: VisitWithCustomer[]) => string {
  const { t } = useTranslation('schedule');
  const { user } = useWorkspace();
  const { formatVisitCustomer, formatVisitTime } = useVisitFormatters();
  const { getFullName } = useMemberNames();
  return (visits) =>
    visits
      .map((visit) =>
        t(visit.assignee_id === user.id ? 'booking.overlapMine' : 'booking.overlapTeammate', {
          name: getFirstName(getFullName(visit.assignee_id)),
          customer: formatVisitCustomer(visit),
          range: formatVisitTime(visit),
        }),
      )
      .join('\n');
}
