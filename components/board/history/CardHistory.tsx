import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { ListPlaceholder } from '@/components/common/states/ListPlaceholder';
import { OlderRowsBanner } from '@/components/common/states/OlderRowsBanner';
import { useDaySections } from '@/components/session/useDaySections';
import { usePagedQuery } from '@/components/session/usePagedQuery';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import type { Card, HistoryEvent } from '@/domain/documents';
import { cardHistoryQuery, getCardHistoryList } from '@/services/board/history.queries';
import { HistoryRow } from './HistoryRow';

const getEventKey = (event: HistoryEvent): string => event.id;
const getEventInstant = (event: HistoryEvent): number => event.at;
const renderEvent = (event: HistoryEvent): ReactElement => <HistoryRow event={event} />;

export function CardHistory({ card: { id: cardId, org_id: orgId } }: { card: Card }): ReactElement {
  const { t } = useTranslation('board');
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const list = useMemo(() => getCardHistoryList(orgId, cardId), [cardId, orgId]);
  const { data, isError, olderRowsStatus, loadMore, retry } = usePagedQuery(
    cardHistoryQuery,
    (limit) => ({ cardId, limit }),
    list,
  );

  const sections = useDaySections(data?.events, getEventInstant);

  const isLoading = !data || !isLoaded;
  const isAwaitingOlderEvents = !isError && !isLoading && olderRowsStatus !== 'idle';
  const placeholder = !isAwaitingOlderEvents && (
    <ListPlaceholder
      isError={isError}
      isLoading={isLoading}
      onRetry={retry}
      illustration="schedule"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
    />
  );

  return (
    <SectionedList
      sections={sections}
      getItemKey={getEventKey}
      renderItem={renderEvent}
      emptyState={<View className="pt-3">{placeholder}</View>}
      onRefresh={refresh}
      onEndReached={loadMore}
      isLoadingMore={olderRowsStatus === 'loading'}
      footer={
        olderRowsStatus === 'unavailable' ? (
          <OlderRowsBanner title={t('history.olderUnavailable')} onRetry={retry} />
        ) : null
      }
    />
  );
}
