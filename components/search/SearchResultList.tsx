import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { createExcerpt } from '@/domain/notifications/createExcerpt';
import type { SearchGroup, SearchResponse, SearchResult } from '@/services/search/search.queries';
import { SearchResultRow } from './SearchResultRow';
import { TextCoverageNote } from './TextCoverageNote';

const QUOTED_TEXT_MAX_LENGTH = 24;

const getResultKey = (result: SearchResult): string => `${result.group}/${result.id}`;
const getResultType = (result: SearchResult): string => result.group;

interface SearchResultListProps {
  response: SearchResponse;
  onSelectGroup: (group: SearchGroup | null) => void;
  onEndReached: () => void;
}

export function SearchResultList({
  response: { request, groups },
  onSelectGroup,
  onEndReached,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation('search');
  const isLoaded = useIsLoaded();
  const { text, group } = request;
  const sections = useMemo(
    () =>
      groups.map(({ id, results, hasMore }) => ({
        key: id,
        title: t(`groups.${id}`),
        items: results,
        action:
          hasMore && !group ? { label: t('seeAll'), onPress: () => onSelectGroup(id) } : undefined,
      })),
    [group, groups, onSelectGroup, t],
  );
  const renderResult = useCallback(
    (result: SearchResult) => <SearchResultRow result={result} query={text} />,
    [text],
  );

  if (!isLoaded && groups.every(({ results }) => results.length === 0)) return <ListSkeleton />;
  return (
    <SectionedList
      key={`${group}/${text}`}
      sections={sections}
      getItemKey={getResultKey}
      getItemType={getResultType}
      renderItem={renderResult}
      onEndReached={onEndReached}
      footer={!group || group === 'texts' ? <TextCoverageNote /> : null}
      emptyState={
        <EmptyState
          isCompact
          illustration="search"
          title={t('empty.title', { text: createExcerpt(text, QUOTED_TEXT_MAX_LENGTH) })}
          message={t('empty.message')}
          action={
            group ? { label: t('empty.searchAll'), onPress: () => onSelectGroup(null) } : undefined
          }
        />
      }
    />
  );
}
