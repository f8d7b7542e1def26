import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import {
  CONVERSATION_PAGE_SIZE,
  conversationCountQuery,
  conversationListQuery,
  type ConversationFilter,
  type ConversationListItem,
} from '@/services/inbox/inbox.queries';
import { ConversationFilterChips } from './ConversationFilterChips';
import { ConversationRow } from './ConversationRow';
import { ConversationRowMenu } from './ConversationRowMenu';
import { EmptyConversationList } from './EmptyConversationList';

export function ConversationList({ lineId }: { lineId: string | null }): ReactElement {
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const [limit, setLimit] = useState(CONVERSATION_PAGE_SIZE);
  const [menuItem, setMenuItem] = useState<ConversationListItem | null>(null);
  const { data, isError, refetch } = useLocalQuery(conversationListQuery, {
    lineId,
    filter,
    limit,
  });
  const blocked = useLocalQuery(conversationCountQuery, { filter: 'blocked', lineId });
  const sections = useMemo(() => [{ key: 'conversations', items: data ?? [] }], [data]);
  const renderItem = useCallback(
    (item: ConversationListItem) => <ConversationRow item={item} onLongPress={setMenuItem} />,
    [],
  );

  function renderEmptyState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!data || !isLoaded) {
      return (
        <View className="pt-3">
          <ListSkeleton hasMargin={false} />
        </View>
      );
    }
    return <EmptyConversationList filter={filter} lineId={lineId} />;
  }

  const hasBlockedFilter = filter === 'blocked' || !!blocked.data;
  const isInboxEmpty = filter === 'all' && data?.length === 0 && isLoaded && !hasBlockedFilter;
  const filterChips = (
    <ConversationFilterChips
      lineId={lineId}
      hasBlockedFilter={hasBlockedFilter}
      value={filter}
      onChange={setFilter}
    />
  );
  return (
    <>
      <SectionedList
        sections={sections}
        getItemKey={getItemKey}
        renderItem={renderItem}
        header={isInboxEmpty ? null : filterChips}
        emptyState={renderEmptyState()}
        onRefresh={refresh}
        onEndReached={() => data?.length === limit && setLimit(limit + CONVERSATION_PAGE_SIZE)}
      />
      <ConversationRowMenu item={menuItem} onClose={() => setMenuItem(null)} />
    </>
  );
}

function getItemKey(item: ConversationListItem): string {
  return item.id;
}
