import { useCallback, useEffect, useState } from 'react';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import {
  searchQuery,
  type SearchGroup,
  type SearchResponse,
} from '@/services/search/search.queries';

const OVERVIEW_LIMIT = 3;
const PAGE_SIZE = 40;
const TYPING_DEBOUNCE_MS = 100;

interface SearchState {
  text: string;
  group: SearchGroup | null;
  pageCount: number;
}

interface Search {
  group: SearchGroup | null;
  /** The latest response to a search that was not blank; undefined until there is one. */
  response: SearchResponse | undefined;
  isError: boolean;
  selectGroup(group: SearchGroup | null): void;
  loadMore(): void;
  retry(): void;
}

export function useSearch(typedText: string): Search {
  const [{ text, group, pageCount }, setState] = useState<SearchState>({
    text: '',
    group: null,
    pageCount: 1,
  });
  const limit = group ? pageCount * PAGE_SIZE : OVERVIEW_LIMIT;
  const { data, currentData, isError, refetch } = useLocalQuery(searchQuery, {
    text,
    group,
    limit,
  });

  useEffect(() => {
    const timer = setTimeout(
      () => setState((state) => ({ ...state, text: typedText.trim(), pageCount: 1 })),
      TYPING_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [typedText]);

  const selectGroup = useCallback(
    (nextGroup: SearchGroup | null) =>
      setState((state) => ({ ...state, group: nextGroup, pageCount: 1 })),
    [],
  );

  return {
    group,
    response: data?.request.text ? data : undefined,
    isError,
    selectGroup,
    loadMore() {
      if (group && currentData?.groups[0]?.hasMore)
        setState({ text, group, pageCount: pageCount + 1 });
    },
    retry: refetch,
  };
}
