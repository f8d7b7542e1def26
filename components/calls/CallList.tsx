import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useRefresh, useSyncStatus } from '@/components/session/useSyncStatus';
import { isUnreturnedCall } from '@/domain/calls/missedCalls';
import { getDay } from '@/domain/time';
import {
  unreturnedCallCountQuery,
  type CallEntry,
  type CallFilter,
} from '@/services/calls/calls.queries';
import { CallRow } from './history/CallRow';
import { EmptyCallList } from './history/EmptyCallList';
import { useCallHistory } from './history/useCallHistory';

interface CallListProps {
  /** Null shows all of the member's lines. */
  lineId: string | null;
  initialFilter?: CallFilter;
}

/** Inbox › Calls. */
export function CallList({ lineId, initialFilter = 'all' }: CallListProps): ReactElement {
  return <FilteredCallList key={initialFilter} lineId={lineId} initialFilter={initialFilter} />;
}

function FilteredCallList({ lineId, initialFilter }: Required<CallListProps>): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { isLoaded, isOnline } = useSyncStatus();
  const refresh = useRefresh();
  const [filter, setFilter] = useState(initialFilter);
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>({});
  const { data, isError, olderRowsStatus, loadMore, retry } = useCallHistory(lineId, filter);
  const { data: unreturnedCount } = useLocalQuery(unreturnedCallCountQuery, { lineId });
  const sections = useDaySections(data?.entries);

  const setExpanded = useCallback((callId: string, isExpanded: boolean) => {
    setExpansionById((previous) => ({ ...previous, [callId]: isExpanded }));
  }, []);
  const renderEntry = useCallback(
    (entry: CallEntry) => (
      <CallRow
        entry={entry}
        isExpanded={
          expansionById[entry.id] ?? (!!entry.call.voicemail && isUnreturnedCall(entry.call))
        }
        onExpandedChange={setExpanded}
      />
    ),
    [expansionById, setExpanded],
  );

  function renderEmptyState(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    if (data && isLoaded) return <EmptyCallList filter={filter} />;
    return (
      <View className="pt-3">
        <ListSkeleton hasMargin={false} />
      </View>
    );
  }

  return (
    <SectionedList
      sections={sections}
      getItemKey={getEntryKey}
      renderItem={renderEntry}
      header={
        <ChipGroup
          variant="outlined"
          countColor="danger"
          options={[
            { value: 'all', label: t('history.all') },
            { value: 'missed', label: t('history.missed'), count: unreturnedCount || undefined },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        olderRowsStatus === 'unavailable' ? (
          <Banner
            tone="neutral"
            icon="cloud-offline"
            title={t('history.olderUnavailable')}
            action={isOnline ? { label: t('common:actions.retry'), onPress: retry } : undefined}
          />
        ) : null
      }
      emptyState={renderEmptyState()}
      isLoadingMore={olderRowsStatus === 'loading'}
      onEndReached={loadMore}
      onRefresh={refresh}
    />
  );
}

function getEntryKey(entry: CallEntry): string {
  return entry.id;
}

function useDaySections(
  entries: CallEntry[] | undefined,
): { key: string; title: string; items: CallEntry[] }[] {
  const { timezone } = useWorkspace().organisation;
  const { formatDayLabel } = useFormatters();
  return useMemo(() => {
    const entriesByDay = new Map<string, CallEntry[]>();
    for (const entry of entries ?? []) {
      const day = getDay(entry.call.started_at, timezone);
      entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
    }
    return [...entriesByDay].map(([day, items]) => ({
      key: day,
      title: formatDayLabel(day),
      items,
    }));
  }, [entries, formatDayLabel, timezone]);
}
