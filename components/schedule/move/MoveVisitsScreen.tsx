import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { getDayRange } from '@/domain/time';
import { visitsInRangeQuery } from '@/services/schedule/visits.queries';
import { MoveVisitsForm } from './MoveVisitsForm';

export function MoveVisitsScreen({ route }: ScreenProps<'MoveVisits'>): ReactElement {
  const { t } = useTranslation('schedule');
  const { timezone } = useWorkspace().organisation;
  const { day, assigneeId } = route.params;
  const { data, isError, refetch } = useLocalQuery(visitsInRangeQuery, {
    ...getDayRange(day, timezone),
    assigneeId,
  });
  const visits = data?.filter((visit) => visit.status === 'scheduled');
  if (visits?.length) return <MoveVisitsForm day={day} visits={visits} />;
  return (
    <FormScreen title={t('move.title')}>
      {isError && <ErrorState onRetry={refetch} />}
      {!isError && !visits && <ListSkeleton rowCount={4} hasMargin={false} />}
      {!isError && visits && (
        <EmptyState
          illustration="schedule"
          title={t('move.emptyTitle')}
          message={t('move.emptyMessage')}
        />
      )}
    </FormScreen>
  );
}
