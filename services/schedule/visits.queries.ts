import type { Customer, HistoryEvent, Visit } from '@/domain/documents';
import { MINUTE_MS, type TimeRange } from '@/domain/time';
import { getCoordinates } from '@/domain/visits/locations';
import { findOutcomeRecorderId } from '@/domain/visits/visitHistory';
import type { OutcomeDetails } from '@/domain/visits/visitState';
import { MAX_DURATION_MIN } from '@/domain/visits/visitTime';
import { joinCustomers } from '@/services/customers/joinCustomers';
import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery } from '@/services/store/defineQuery';
import type { SqlValue } from '@/services/store/sqlDatabase';
import { type SqlFragment } from '@/services/store/sqlFragments';

const START = `data ->> 'start'`;
const END = `${START} + (data ->> 'duration_min') * ${MINUTE_MS}`;
const IS_SCHEDULED = `data ->> 'status' = 'scheduled'`;
/** Bounds `start` from below in a condition on the end time, so that the index applies. */
const MAX_DURATION_MS = MAX_DURATION_MIN * MINUTE_MS;

export interface VisitWithCustomer extends Visit {
  /** Null while the customer has not been synced. */
  customer: Customer | null;
}

interface VisitRange extends TimeRange {
  /** Null selects the whole team. */
  assigneeId: string | null;
}

/** Every visit that shares time with the range, cancelled ones included, by start time. */
export const visitsInRangeQuery = defineQuery({
  name: 'visitsInRange',
  tables: ['visits', 'customers'],
  run({ store }, range: VisitRange) {
    const { sql, parameters } = buildRangeCondition(range);
    return listVisits(store, `WHERE ${sql} ORDER BY ${START}`, parameters);
  },
});

/** The number of visits that are not cancelled in each range. */
export const visitCountsQuery = defineQuery({
  name: 'visitCounts',
  tables: ['visits'],
  run: ({ store }, ranges: VisitRange[]) =>
    Promise.all(
      ranges
        .map(buildRangeCondition)
        .map(({ sql, parameters }) =>
          store.count('visits', `WHERE ${sql} AND data ->> 'status' != 'cancelled'`, parameters),
        ),
    ),
});

export const visitQuery = defineQuery({
  name: 'visit',
  tables: ['visits', 'customers'],
  run: ({ store }, visitId: string) => findVisit(store, 'WHERE id = ?', [visitId]),
});

/** The user's scheduled visits that ended before `nowMs`, oldest first. */
export const visitsNeedingOutcomeQuery = defineQuery({
  name: 'visitsNeedingOutcome',
  tables: ['visits', 'customers'],
  run: ({ store, userId }, { nowMs }: { nowMs: number }) =>
    listVisits(
      store,
      `WHERE data ->> 'assignee_id' = ? AND ${IS_SCHEDULED} AND ${START} < ? AND ${END} < ?
       ORDER BY ${START}`,
      [userId, nowMs, nowMs],
    ),
});

/** The user's scheduled visit that is in progress or starts next. */
export const nextVisitQuery = defineQuery({
  name: 'nextVisit',
  tables: ['visits', 'customers'],
  run: ({ store, userId }, { nowMs }: { nowMs: number }) =>
    findUpcomingVisit(store, 'assignee_id', userId, nowMs),
});

/** The customer's scheduled visit that is in progress or starts next. */
export const nextCustomerVisitQuery = defineQuery({
  name: 'nextCustomerVisit',
  tables: ['visits', 'customers'],
  run: ({ store }, { customerId, nowMs }: { customerId: string; nowMs: number }) =>
    findUpcomingVisit(store, 'customer_id', customerId, nowMs),
});

/** The customer's latest visit with an outcome that started before `beforeMs`. */
export const previousCustomerVisitQuery = defineQuery({
  name: 'previousCustomerVisit',
  tables: ['visits', 'customers'],
  run: ({ store }, { customerId, beforeMs }: { customerId: string; beforeMs: number }) =>
    findVisit(
      store,
      `WHERE data ->> 'customer_id' = ? AND ${START} < ? AND data ->> 'status' = 'completed'
       ORDER BY ${START} DESC`,
      [customerId, beforeMs],
    ),
});

/** Newest first. */
export const visitHistoryQuery = defineQuery({
  name: 'visitHistory',
  tables: ['history_events'],
  run: ({ store }, visitId: string): Promise<HistoryEvent[]> =>
    store.list('history_events', `WHERE data ->> 'visit_id' = ? ORDER BY data ->> 'at' DESC`, [
      visitId,
    ]),
});

/** The `expected_details` of a command that corrects or removes the outcome of `visit`. */
export const outcomeDetailsQuery = defineQuery({
  name: 'outcomeDetails',
  tables: ['history_events'],
  run: async (context, visit: Visit): Promise<OutcomeDetails> => ({
    note: visit.outcome_note ?? '',
    recorder_id: findOutcomeRecorderId(await visitHistoryQuery.run(context, visit.id)),
  }),
});

/** A point in the area that the team serves, which substitutes for the phone's location. */
export const serviceAreaFocusQuery = defineQuery({
  name: 'serviceAreaFocus',
  tables: ['visits'],
  run: async ({ store }) =>
    getCoordinates(
      await findVisit(store, `WHERE data ->> 'lat' IS NOT NULL ORDER BY ${START} DESC`, []),
    ),
});

function buildRangeCondition({ startMs, endMs, assigneeId }: VisitRange): SqlFragment {
  return {
    sql: `${START} > ? AND ${START} < ? AND ${END} > ? AND (? IS NULL OR data ->> 'assignee_id' = ?)`,
    parameters: [startMs - MAX_DURATION_MS, endMs, startMs, assigneeId, assigneeId],
  };
}

function findUpcomingVisit(
  store: StoreReader,
  field: 'assignee_id' | 'customer_id',
  id: string,
  nowMs: number,
): Promise<VisitWithCustomer | null> {
  return findVisit(
    store,
    `WHERE data ->> '${field}' = ? AND ${IS_SCHEDULED} AND ${START} >= ? AND ${END} >= ?
     ORDER BY ${START}`,
    [id, nowMs - MAX_DURATION_MS, nowMs],
  );
}

async function findVisit(
  store: StoreReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<VisitWithCustomer | null> {
  const [visit] = await listVisits(store, `${clauses} LIMIT 1`, parameters);
  return visit ?? null;
}

async function listVisits(
  store: StoreReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<VisitWithCustomer[]> {
  return joinCustomers(store, await store.list('visits', clauses, parameters));
}
