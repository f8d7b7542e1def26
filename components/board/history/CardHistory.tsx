import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useFormatters } from '@/components/session/useFormatters';
import { usePagedQuery } from '@/components/session/usePagedQuery';
import { useRefresh, useSyncStatus } from '@/components/session/useSyncStatus';
import type { Card, HistoryEvent } from '@/domain/documents';
import { cardHistoryQuery, getCardHistoryList } from '@/services/board/history.queries';
import { HistoryRow } from './HistoryRow';

const getEventKey = (event: HistoryEvent): string => event.id;
const renderEvent = (event: HistoryEvent): ReactElement => <HistoryRow event={event} />;

export function CardHistory({ card: { id: cardId, org_id: orgId } }: { card: Card }): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const { formatDayLabel } = useFormatters();
  const { isLoaded } = useSyncStatus();
  const refresh = useRefresh();
  const list = useMemo(() => getCardHistoryList(orgId, cardId), [cardId, orgId]);
  const { data, isError, olderRowsStatus, loadMore, retry } = usePagedQuery(
    cardHistoryQuery,
    (limit) => ({ cardId, limit }),
    list,
  );

  const sections = useMemo(() => {
    const eventsByDay = new Map<string, HistoryEvent[]>();
    for (const event of data?.events ?? []) {
      const day = formatDayLabel(event.at);
      eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event]);
    }
    return [...eventsByDay].map(([day, items]) => ({ key: day, title: day, items }));
  }, [data, formatDayLabel]);

  function renderEmptyState(): ReactElement | null {
    if (isError) return <ErrorState isCompact onRetry={retry} />;
    if (!data || !isLoaded) return <ListSkeleton rowCount={3} hasMargin={false} />;
    if (olderRowsStatus !== 'idle') return null;
    return (
      <EmptyState
        isCompact
        illustration="schedule"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    );
  }

  return (
    <SectionedList
      sections={sections}
      getItemKey={getEventKey}
      renderItem={renderEvent}
      emptyState={<View className="pt-3">{renderEmptyState()}</View>}
      onRefresh={refresh}
      onEndReached={loadMore}
      isLoadingMore={olderRowsStatus === 'loading'}
      footer={
        olderRowsStatus === 'unavailable' ? (
          <Banner
            tone="neutral"
            icon="cloud-offline"
            title={t('history.olderUnavailable')}
            action={{ label: t('common:actions.retry'), onPress: retry }}
          />
        ) : null
      }
    />
  );
}
