import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { SerialQueue } from '@/services/common/SerialQueue';

interface Subscriber {
  queryName: string;
  isFocused(): boolean;
}

const subscribers = new Set<Subscriber>();
const unfocusedQueue = new SerialQueue();

/** Records that the enclosing screen uses the query. A change of focus causes no render. */
export function useQueryPriority(queryName: string): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    const subscriber = { queryName, isFocused: () => navigation?.isFocused() ?? true };
    subscribers.add(subscriber);
    return () => void subscribers.delete(subscriber);
  }, [navigation, queryName]);
}

/**
 * A write invalidates the queries of every mounted screen, and the store runs them in order. Those
 * that only unfocused screens use enter its queue last, and one at a time.
 */
export function runByPriority<Result>(
  queryName: string,
  runQuery: () => Promise<Result>,
): Promise<Result> {
  const querySubscribers = [...subscribers].filter((entry) => entry.queryName === queryName);
  const isUnfocused =
    querySubscribers.length > 0 && querySubscribers.every((entry) => !entry.isFocused());
  return isUnfocused ? unfocusedQueue.run(runQuery) : runQuery();
}
