import type { Customer } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';

/** Adds `customer` to each row. It is null if the row has none, or if it has not been synced. */
export async function joinCustomers<Row extends { customer_id: string | null }>(
  store: StoreReader,
  rows: Row[],
): Promise<(Row & { customer: Customer | null })[]> {
  const customersById = await store.getMany(
    'customers',
    rows.map((row) => row.customer_id),
  );
  return rows.map((row) => ({
    ...row,
    customer: customersById.get(row.customer_id ?? '') ?? null,
  }));
}
