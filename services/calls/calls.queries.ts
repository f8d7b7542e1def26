import { MISSED_STATUSES } from '@/domain/calls/missedCalls';
import type { Call, Customer } from '@/domain/documents';
import { joinCustomers } from '@/services/customers/joinCustomers';
import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery } from '@/services/store/defineQuery';
import { getPageBoundary } from '@/services/sync/olderPages';

const IS_MISSED = `data ->> 'status' IN (${MISSED_STATUSES.map((status) => `'${status}'`).join(', ')})`;
const IS_UNRETURNED = `${IS_MISSED} AND data ->> 'returned_at' IS NULL`;
const NEWEST_FIRST = `ORDER BY data ->> 'started_at' DESC`;

export type CallFilter = 'all' | 'missed';

export interface CallEntry {
  id: string;
  call: Call;
  customer: Customer | null;
}

interface LineFilter {
  /** Null selects all of the member's lines. */
  lineId: string | null;
}

export interface CallHistory {
  entries: CallEntry[];
  hasMoreStored: boolean;
  hasMoreOnServer: boolean;
}

interface LineBoundary {
  lineId: string;
  instantMs: number;
}

/** The newest of the lines' page boundaries; null once every call of every line is stored. */
export const callPageBoundaryQuery = defineQuery({
  name: 'callPageBoundary',
  tables: ['calls', 'page_boundaries'],
  async run({ store, orgId }, lineIds: string[]): Promise<LineBoundary | null> {
    const boundaries: LineBoundary[] = [];
    for (const lineId of lineIds) {
      const boundary = await getPageBoundary(store, {
        collection: 'calls',
        orgId,
        scopeId: lineId,
        filters: {},
      });
      if (boundary?.hasMore) boundaries.push({ lineId, instantMs: boundary.instantMs });
    }
    return boundaries.sort((left, right) => right.instantMs - left.instantMs)[0] ?? null;
  },
});

/** Stops at the newest page boundary, below which the list would lack one line's calls. */
export const callHistoryQuery = defineQuery({
  name: 'callHistory',
  tables: ['calls', 'customers', 'page_boundaries'],
  async run(
    context,
    { lineIds, filter, limit }: { lineIds: string[]; filter: CallFilter; limit: number },
  ): Promise<CallHistory> {
    const { store } = context;
    const boundary = await callPageBoundaryQuery.run(context, lineIds);
    // The unary plus keeps SQLite on the started_at index, which needs no sort.
    const calls = await store.list(
      'calls',
      `WHERE +(data ->> 'line_id') IN (SELECT value FROM json_each(?))
         AND +(data ->> 'created_at') >= ? ${filter === 'missed' ? `AND +(${IS_MISSED})` : ''}
       ${NEWEST_FIRST} LIMIT ?`,
      [JSON.stringify(lineIds), boundary?.instantMs ?? 0, limit + 1],
    );
    return {
      entries: await createCallEntries(store, calls.slice(0, limit)),
      hasMoreStored: calls.length > limit,
      hasMoreOnServer: boundary !== null,
    };
  },
});

export const unreturnedCallsQuery = defineQuery({
  name: 'unreturnedCalls',
  tables: ['calls', 'customers'],
  run: async ({ store }, limit: number) =>
    createCallEntries(
      store,
      await store.list('calls', `WHERE ${IS_UNRETURNED} ${NEWEST_FIRST} LIMIT ?`, [limit]),
    ),
});

export const unreturnedCallCountQuery = defineQuery({
  name: 'unreturnedCallCount',
  tables: ['calls'],
  run: ({ store }, filter: LineFilter) =>
    filter.lineId
      ? store.count('calls', `WHERE ${IS_UNRETURNED} AND +(data ->> 'line_id') = ?`, [
          filter.lineId,
        ])
      : store.count('calls', `WHERE ${IS_UNRETURNED}`),
});

async function createCallEntries(store: StoreReader, calls: Call[]): Promise<CallEntry[]> {
  const rows = await joinCustomers(store, calls);
  return rows.map(({ customer, ...call }) => ({ id: call.id, call, customer }));
}
