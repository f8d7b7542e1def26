import { useLocalQuery, type LocalQueryState } from '@/components/session/useLocalQuery';
import { useWorkspace } from '@/components/session/contexts';
import { useNow, useToday } from '@/components/session/useNow';
import { myTasksQuery, overdueTaskCountQuery, type Task } from '@/services/todos/tasks.queries';

/** Runs again each minute, so a visit appears when it ends, with no write and no refresh. */
export function useMyTasks(): LocalQueryState<Task[]> {
  const { timezone } = useWorkspace().organisation;
  return useLocalQuery(myTasksQuery, { nowMs: useNow(), timezone });
}

export function useOverdueTaskCount(): number {
  const { timezone } = useWorkspace().organisation;
  return useLocalQuery(overdueTaskCountQuery, { today: useToday(), timezone }).data ?? 0;
}
