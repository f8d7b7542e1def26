import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { CollectionName, DocumentOf } from '@/domain/documents';
import type { LocalQuery } from '@/services/store/defineQuery';
import { createDocumentQuery } from '@/services/store/store.queries';
import { getQueryKey, localQueryApi } from './state/localQueryApi';
import { useQuerySubscriber } from './state/useQuerySubscriber';
import { useRetryOnFocus } from './state/useRetryOnFocus';

export interface LocalQueryState<Result> {
  /** Undefined until the first result. After the argument changes, the previous result stays until the new one is ready. */
  data: Result | undefined;
  /** Like `data`, but undefined while the result for the current argument is loading. */
  currentData: Result | undefined;
  isError: boolean;
  refetch(): void;
}

/** Subscribes to a SQLite query. Rows that did not change keep their identity between results. */
export function useLocalQuery<Result>(query: LocalQuery<void, Result>): LocalQueryState<Result>;
export function useLocalQuery<Argument, Result>(
  query: LocalQuery<Argument, Result>,
  argument: NoInfer<Argument> | typeof skipToken,
): LocalQueryState<Result>;
export function useLocalQuery(
  query: LocalQuery<unknown, unknown>,
  argument?: unknown,
): LocalQueryState<unknown> {
  const invocation = argument === skipToken ? null : { query, argument };
  useQuerySubscriber(invocation && getQueryKey(invocation));
  const state = localQueryApi.useRunQuery(invocation ?? skipToken, {
    // Leaving out `isFetching` saves two renders each time a query runs again with the same result.
    selectFromResult: ({ data, currentData, isError }) => ({
      data: data?.result,
      currentData: currentData?.result,
      isError,
    }),
  });
  useRetryOnFocus(state.isError, state.refetch);
  return state;
}

/** Returns undefined while loading, and null if the document does not exist or `id` is null. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): DocumentOf<Name> | null | undefined {
  const query = useMemo(() => createDocumentQuery(collection), [collection]);
  return useLocalQuery(query, id).currentData;
}
