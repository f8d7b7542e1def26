import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { getErrorCode } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { logError } from '@/services/common/logError';
import type { TableName } from '@/services/store/StoreWriter';
import type { LocalQuery } from '@/services/store/defineQuery';
import { shareUnchangedValues } from '@/services/store/shareUnchangedValues';

interface QueryInvocation {
  query: LocalQuery<unknown, unknown>;
  argument: unknown;
}

/** Caches the results of SQLite queries. A result's tag is its cache key. */
export const localQueryApi = createApi({
  reducerPath: 'localQueries',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['query'],
  // By default, one running query would delay the invalidation of all others.
  invalidationBehavior: 'immediately',
  endpoints: (builder) => ({
    run: builder.query<{ result: unknown }, QueryInvocation>({
      serializeQueryArgs: ({ queryArgs }) => getQueryKey(queryArgs),
      providesTags: (_data, _error, invocation) => [getQueryTag(getQueryKey(invocation))],
      // `queryFn` shares values instead, because a reducer reads the cached result through slow proxies.
      structuralSharing: false,
      async queryFn(invocation, { extra, getState }) {
        const session = (extra as AppServices).auth.session.get();
        if (!session) return { error: 'session_expired' };
        try {
          const result = await session.runQuery(invocation.query, invocation.argument);
          const cachedResult = selectCachedResult(getState(), invocation);
          return { data: { result: shareUnchangedValues(cachedResult, result) } };
        } catch (error) {
          logError(error);
          return { error: getErrorCode(error) };
        }
      },
    }),
  }),
});

type CacheState = Parameters<typeof localQueryApi.util.selectCachedArgsForQuery>[0];

export function getQueryKey({ query, argument }: QueryInvocation): string {
  return `${query.name}(${JSON.stringify(argument)})`;
}

export function getQueryTag(queryKey: string): { type: 'query'; id: string } {
  return { type: 'query', id: queryKey };
}

/** Returns the keys of the cached and running queries that depend on one of `tables`. */
export function selectDependentQueryKeys(state: CacheState, tables: TableName[]): string[] {
  return localQueryApi.util
    .selectCachedArgsForQuery(state, 'run')
    .filter(({ query }) => query.tables.some((table) => tables.includes(table)))
    .map(getQueryKey);
}

function selectCachedResult(state: unknown, invocation: QueryInvocation): unknown {
  return localQueryApi.endpoints.run.select(invocation)(state as CacheState).data?.result;
}
