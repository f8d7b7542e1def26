import { useMemo } from 'react';
import { useLocalQuery, type LocalQueryState } from '@/components/session/useLocalQuery';
import { useWorkspace } from '@/components/session/contexts';
import { useNow, useToday } from '@/components/session/useNow';
import {
  overdueTaskCountQuery,
  reviewTasksQuery,
  todoTasksQuery,
  visitTasksQuery,
  type Task,
} from '@/services/todos/tasks.queries';

/** Everything that needs the user. Each kind has its own query, so a change reads only that kind again. */
export function useMyTasks(): Omit<LocalQueryState<Task[]>, 'currentData'> {
  const { timezone } = useWorkspace().organisation;
  // Runs again each minute, so a visit appears when it ends, with no write and no refresh.
  const visits = useLocalQuery(visitTasksQuery, { nowMs: useNow(), timezone });
  const todos = useLocalQuery(todoTasksQuery);
  const reviews = useLocalQuery(reviewTasksQuery, timezone);
  const queries = [visits, todos, reviews];
  const data = useMemo(
    () =>
      visits.data && todos.data && reviews.data && [...visits.data, ...todos.data, ...reviews.data],
    [visits.data, todos.data, reviews.data],
  );
  return {
    data,
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}

export function useOverdueTaskCount(): number {
  const { timezone } = useWorkspace().organisation;
  return useLocalQuery(overdueTaskCountQuery, { today: useToday(), timezone }).data ?? 0;
}
