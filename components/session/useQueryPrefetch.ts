import type { LocalQuery } from '@/services/store/defineQuery';
import { localQueryApi } from './state/localQueryApi';

type PrefetchQuery = <Argument>(
  query: LocalQuery<Argument, unknown>,
  argument: NoInfer<Argument>,
) => void;

/**
 * Returns a function that caches a query's result. Called when a press starts, it lets the next
 * screen render its content at once, without a skeleton first.
 */
export function useQueryPrefetch(): PrefetchQuery {
  const prefetch = localQueryApi.usePrefetch('run');
  return (query, argument) => prefetch({ query, argument });
}
