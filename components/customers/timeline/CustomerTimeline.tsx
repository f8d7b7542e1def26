import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SectionedList } from '@/components/common/lists/SectionedList';
import type { RowPosition } from '@/components/common/lists/rowPosition';
import { ListPlaceholder } from '@/components/common/states/ListPlaceholder';
import { useWorkspace } from '@/components/session/contexts';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import type { Customer } from '@/domain/documents';
import type { TimelineEntry } from '@/services/customers/timelineEntries';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

const getEntryKey = (entry: TimelineEntry): string => entry.id;

interface CustomerTimelineProps {
  customer: Customer;
  /** Scrolls above the timeline. */
  children: ReactNode;
}

export function CustomerTimeline({ customer, children }: CustomerTimelineProps): ReactElement {
  const { t } = useTranslation('customers');
  const { lines, myLines } = useWorkspace();
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const { data, isError, refetch, olderStatus, loadNextPage, retryOlderPages } = useTimeline(
    customer.id,
  );
  const entries = data?.entries;
  const sections = useMemo(
    () => [
      {
        key: 'timeline',
        title: t('timeline.title'),
        detail: t('timeline.order'),
        items: entries ?? [],
      },
    ],
    [entries, t],
  );
  const renderEntry = useCallback(
    (entry: TimelineEntry, position: RowPosition) => (
      <TimelineRow entry={entry} customerName={customer.name} position={position} />
    ),
    [customer.name],
  );
  const footnotes = [
    olderStatus === 'offline' && t('timeline.olderOffline'),
    myLines.length < lines.length && t('timeline.visibility'),
  ];

  const placeholder = (
    <ListPlaceholder
      isError={isError}
      isLoading={!entries || !isLoaded || olderStatus === 'loading'}
      onRetry={refetch}
      illustration="inbox"
      title={t('timeline.empty.title')}
      message={t('timeline.empty.message')}
    />
  );

  return (
    <SectionedList
      sections={sections}
      getItemKey={getEntryKey}
      renderItem={renderEntry}
      onRefresh={refresh}
      onEndReached={loadNextPage}
      isLoadingMore={olderStatus === 'loading' && Boolean(entries?.length)}
      header={<>{children}</>}
      emptyState={<View className="pt-2.5">{placeholder}</View>}
      footer={
        <>
          {olderStatus === 'failed' && (
            <Button
              variant="text"
              size="medium"
              icon="refresh"
              label={t('timeline.loadOlder')}
              onPress={retryOlderPages}
            />
          )}
          <AppText variant="footnote" color="textSecondary" className="text-center">
            {footnotes.filter(Boolean).join('\n')}
          </AppText>
        </>
      }
    />
  );
}
