import { getCustomerDetails } from '@/domain/customers/customerDetails';
import type { CollectionName, Customer, DocumentOf, Organisation } from '@/domain/documents';
import { formatCsv } from '@/domain/imports/csvCells';
import { formatCustomerCsv } from '@/domain/imports/formatCustomerCsv';
import { formatPhoneNumber } from '@/domain/phone';
import { formatInstant } from '@/domain/time';
import { customerCountQuery } from '@/services/customers/customers.queries';
import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery } from '@/services/store/defineQuery';

const TIME_PATTERN = 'yyyy-MM-dd HH:mm';

const customersCsvQuery = defineQuery({
  name: 'customersCsv',
  tables: ['customers'],
  async run({ store }, { country }: Organisation): Promise<string> {
    const customers = await store.list(
      'customers',
      `WHERE data ->> 'merged_into_id' IS NULL ORDER BY data ->> 'name' = '', search_text`,
    );
    return formatCustomerCsv(
      customers.map((customer) => ({ ...getCustomerDetails(customer), id: customer.id })),
      country,
    );
  },
});

const cardsCsvQuery = defineQuery({
  name: 'cardsCsv',
  tables: ['cards', 'boards', 'stages', 'customers', 'users'],
  async run({ store }, { country, currency, timezone }: Organisation): Promise<string> {
    const boards = await indexById(store, 'boards');
    const stages = await indexById(store, 'stages');
    const customers = await indexById(store, 'customers');
    const users = await indexById(store, 'users');
    return formatColumns(await store.list('cards', `ORDER BY data ->> 'created_at'`), {
      Title: (card) => card.title,
      Board: (card) => boards.get(card.board_id)?.name,
      Stage: (card) => stages.get(card.stage_id)?.name,
      ...createCustomerColumns(customers, country),
      [`Value (${currency})`]: (card) => card.value_cents && card.value_cents / 100,
      Source: (card) => card.source,
      Owner: (card) => users.get(card.owner_id)?.name,
      Created: (card) => formatInstant(card.created_at, timezone, TIME_PATTERN),
      'In stage since': (card) => formatInstant(card.stage_entered_at, timezone, TIME_PATTERN),
      Description: (card) => card.description,
    });
  },
});

const visitsCsvQuery = defineQuery({
  name: 'visitsCsv',
  tables: ['visits', 'customers', 'users'],
  async run({ store }, { country, timezone }: Organisation): Promise<string> {
    const customers = await indexById(store, 'customers');
    const users = await indexById(store, 'users');
    return formatColumns(await store.list('visits', `ORDER BY data ->> 'start'`), {
      Start: (visit) => formatInstant(visit.start, timezone, TIME_PATTERN),
      Minutes: (visit) => visit.duration_min,
      Job: (visit) => visit.title,
      ...createCustomerColumns(customers, country),
      Address: (visit) => visit.address,
      'Assigned to': (visit) => users.get(visit.assignee_id)?.name,
      Status: (visit) => visit.status,
      Outcome: (visit) => visit.outcome,
      'Outcome note': (visit) => visit.outcome_note,
      'Cancel reason': (visit) => visit.cancel_reason,
    });
  },
});

/** Each returns the text of a CSV file. Times are in the organisation's timezone. */
export const EXPORT_QUERIES = {
  customers: customersCsvQuery,
  cards: cardsCsvQuery,
  visits: visitsCsvQuery,
};

export type ExportKind = keyof typeof EXPORT_QUERIES;

export const exportCountsQuery = defineQuery({
  name: 'exportCounts',
  tables: ['customers', 'cards', 'visits'],
  run: async (context): Promise<Record<ExportKind, number>> => ({
    customers: await customerCountQuery.run(context),
    cards: await context.store.count('cards'),
    visits: await context.store.count('visits'),
  }),
});

/** For each header, the function that gives a row's cell. */
type Columns<Row> = Record<string, (row: Row) => string | number | null | undefined>;

function formatColumns<Row>(rows: Row[], columns: Columns<NoInfer<Row>>): string {
  const cellGetters = Object.values(columns);
  return formatCsv([
    Object.keys(columns),
    ...rows.map((row) => cellGetters.map((getCell) => getCell(row) ?? null)),
  ]);
}

function createCustomerColumns(
  customers: Map<string | null, Customer>,
  region: string,
): Columns<{ customer_id: string | null }> {
  return {
    Customer: (row) => customers.get(row.customer_id)?.name,
    Phone: (row) => formatPhoneNumber(customers.get(row.customer_id)?.phone ?? '', region),
  };
}

async function indexById<Name extends CollectionName>(
  store: StoreReader,
  collection: Name,
): Promise<Map<string | null, DocumentOf<Name>>> {
  return new Map((await store.list(collection)).map((document) => [document.id, document]));
}
