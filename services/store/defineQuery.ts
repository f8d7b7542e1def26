import type { StoreReader } from './StoreReader';
import type { TableName } from './StoreWriter';

export interface QueryContext {
  store: StoreReader;
  userId: string;
  orgId: string;
  /**
   * A thread's `limit` counts back from this instant. If each new message pushed the oldest one off
   * the page, every row would shift and the list could lose its scroll position.
   */
  sessionStartMs: number;
}

/** A read of the local store that screens subscribe to with `useLocalQuery`. */
export interface LocalQuery<Argument, Result> {
  /** Unique; with the JSON of the argument, it is the cache key. */
  name: string;
  /** The query runs again when one of these changes. */
  tables: TableName[];
  /** Returns plain JSON data, never `undefined`. */
  run(context: QueryContext, argument: Argument): Promise<Result>;
}

export function defineQuery<Result, Argument = void>(
  query: LocalQuery<Argument, Result>,
): LocalQuery<Argument, Result> {
  return query;
}
