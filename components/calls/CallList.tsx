import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { OlderRowsBanner } from '@/components/common/states/OlderRowsBanner';
import { useDaySections } from '@/components/session/useDaySections';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useIsOnline, useRefresh } from '@/components/session/useSyncStatus';
import { isUnreturnedCall } from '@/domain/calls/missedCalls';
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
  const { t } = useTranslation('calls');
  const isLoaded = useIsLoaded();
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  const [filter, setFilter] = useState(initialFilter);
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>({});
  const { data, isError, olderRowsStatus, loadMore, retry } = useCallHistory(lineId, filter);
  const { data: unreturnedCount } = useLocalQuery(unreturnedCallCountQuery, { lineId });
  const sections = useDaySections(data?.entries, getEntryInstant);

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
          <OlderRowsBanner
            title={t('history.olderUnavailable')}
            onRetry={isOnline ? retry : undefined}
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

function getEntryInstant(entry: CallEntry): number {
  return entry.call.started_at;
}
