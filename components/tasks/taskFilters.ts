import type { Task } from '@/services/todos/tasks.queries';

export const TASK_FILTERS = ['all', 'todos', 'visits', 'reviews'] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

export function filterTasks(tasks: Task[], filter: TaskFilter): Task[] {
  return tasks.filter(({ kind }) => filter === 'all' || kind === filter);
}
