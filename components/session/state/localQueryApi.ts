import { original } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { getErrorCode } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { logError } from '@/services/common/logError';
import { TABLE_NAMES } from '@/services/store/StoreWriter';
import type { LocalQuery } from '@/services/store/defineQuery';
import { shareUnchangedValues } from '@/services/store/shareUnchangedValues';
import { runByPriority } from './queryPriority';

interface QueryInvocation {
  query: LocalQuery<unknown, unknown>;
  argument: unknown;
}

/** Caches the results of SQLite queries. Each table is a tag, invalidated when the table changes. */
export const localQueryApi = createApi({
  reducerPath: 'localQueries',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: TABLE_NAMES,
  endpoints: (builder) => ({
    run: builder.query<{ result: unknown }, QueryInvocation>({
      serializeQueryArgs: ({ queryArgs }) =>
        `${queryArgs.query.name}(${JSON.stringify(queryArgs.argument)})`,
      providesTags: (_data, _error, { query }) => query.tables,
      merge: (cached, { result }) =>
        shareUnchangedValues(original(cached), { result }) as { result: unknown },
      async queryFn({ query, argument }, { extra }) {
        const session = (extra as AppServices).auth.session.get();
        if (!session) return { error: 'session_expired' };
        try {
          const result = await runByPriority(query.name, () => session.runQuery(query, argument));
          return { data: { result } };
        } catch (error) {
          logError(error);
          return { error: getErrorCode(error) };
        }
      },
    }),
  }),
});
