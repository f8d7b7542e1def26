import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { describeVisitEvent } from '@/components/schedule/describeVisitEvent';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useIsLoaded, useIsOnline } from '@/components/session/useSyncStatus';
import { joinDetails } from '@/i18n/joinDetails';
import { logError } from '@/services/common/logError';
import { visitHistoryQuery } from '@/services/schedule/visits.queries';

export function VisitHistory({ visitId }: { visitId: string }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const formatters = useVisitFormatters();
  const { getFullName } = useMemberNames();
  const { currentData: events } = useLocalQuery(visitHistoryQuery, visitId);
  useOlderEvents(visitId);
  if (!events?.length) return null;
  return (
    <>
      <SectionHeader title={t('history.title')} />
      <RowGroup>
        {events.map((event) => {
          const description = describeVisitEvent(event, formatters);
          if (!description) return null;
          const { detail, ...rowProps } = description;
          const actorName = event.actor_id && getFullName(event.actor_id);
          return (
            <ListRow
              key={event.id}
              testID="visit-event"
              {...rowProps}
              overline={joinDetails(actorName, formatters.formatDayAndTime(event.at))}
              subtitle={detail}
              subtitleLineCount={0}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

/** A first sync brings only recent history, so a visit's earlier events are fetched when it opens. */
function useOlderEvents(visitId: string): void {
  const { sync } = useSession();
  const orgId = useWorkspace().organisation.id;
  const isOnline = useIsOnline();
  const isLoaded = useIsLoaded();
  useEffect(() => {
    if (!isOnline || !isLoaded) return;
    sync
      .loadOlderPage({
        collection: 'history_events',
        scopeId: orgId,
        filters: { visit_id: visitId },
      })
      .catch(logError);
  }, [sync, orgId, visitId, isOnline, isLoaded]);
}
