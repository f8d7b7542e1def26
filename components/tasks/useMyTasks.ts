import { useLocalQuery, type LocalQueryState } from '@/components/session/useLocalQuery';
import { useWorkspace } from '@/components/session/contexts';
import { useNow, useToday } from '@/components/session/useNow';
import { isOverdue } from '@/domain/todos/dueGroups';
import { myTasksQuery, type Task } from '@/services/todos/tasks.queries';

/** Runs again each minute, so a visit appears when it ends, with no write and no refresh. */
export function useMyTasks(): LocalQueryState<Task[]> {
  const { timezone } = useWorkspace().organisation;
  return useLocalQuery(myTasksQuery, { nowMs: useNow(), timezone });
}

export function useOverdueTaskCount(): number {
  const today = useToday();
  return useMyTasks().data?.filter((task) => isOverdue(task, today)).length ?? 0;
}
