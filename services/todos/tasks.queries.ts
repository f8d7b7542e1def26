import { MINUTE_MS, getDay, getDayRange } from '@/domain/time';
import { getVisitEndMs } from '@/domain/visits/visitTime';
import { unhandledReviewsQuery, type ReviewItem } from '@/services/reviews/reviews.queries';
import {
  visitsNeedingOutcomeQuery,
  type VisitWithCustomer,
} from '@/services/schedule/visits.queries';
import { defineQuery } from '@/services/store/defineQuery';
import { myTodosQuery, type TodoItem } from './todos.queries';

export type Task = { id: string; due: string | null } & (
  | { kind: 'todos'; todo: TodoItem }
  | { kind: 'visits'; visit: VisitWithCustomer }
  | { kind: 'reviews'; review: ReviewItem }
);

export interface TasksArgument {
  nowMs: number;
  timezone: string;
}

/** A visit is due on the day it ends. */
export const visitTasksQuery = defineQuery({
  name: 'visitTasks',
  tables: visitsNeedingOutcomeQuery.tables,
  async run(context, { nowMs, timezone }: TasksArgument): Promise<Task[]> {
    const visits = await visitsNeedingOutcomeQuery.run(context, { nowMs });
    return visits.map((visit) => createVisitTask(visit, timezone));
  },
});

export const todoTasksQuery = defineQuery({
  name: 'todoTasks',
  tables: myTodosQuery.tables,
  run: async (context): Promise<Task[]> => (await myTodosQuery.run(context)).map(createTodoTask),
});

/** A review is due on the day it arrives. */
export const reviewTasksQuery = defineQuery({
  name: 'reviewTasks',
  tables: unhandledReviewsQuery.tables,
  async run(context, timezone: string): Promise<Task[]> {
    const reviews = await unhandledReviewsQuery.run(context);
    return reviews.map((review) => ({
      kind: 'reviews',
      id: `review:${review.id}`,
      due: getDay(review.created_at, timezone),
      review,
    }));
  },
});

/** Counts the overdue tasks of all three kinds without loading them, as it runs behind every screen. */
export const overdueTaskCountQuery = defineQuery({
  name: 'overdueTaskCount',
  tables: ['visits', 'todos', 'reviews'],
  async run(
    { store, userId },
    { today, timezone }: { today: string; timezone: string },
  ): Promise<number> {
    const [row] = await store.query<{ count: number }>(
      `SELECT
         (SELECT count(*) FROM visits
          WHERE data ->> 'assignee_id' = ?1 AND data ->> 'status' = 'scheduled' AND data ->> 'start' < ?2
            AND data ->> 'start' + (data ->> 'duration_min') * ${MINUTE_MS} < ?2)
       + (SELECT count(*) FROM todos
          WHERE data ->> 'assignee_id' = ?1 AND data ->> 'done' = 0 AND data ->> 'due' < ?3)
       + (SELECT count(*) FROM reviews WHERE data ->> 'handled' = 0 AND data ->> 'created_at' < ?2)
       AS count`,
      [userId, getDayRange(today, timezone).startMs, today],
    );
    return row?.count ?? 0;
  },
});

export function createTodoTask(todo: TodoItem): Task {
  return { kind: 'todos', id: `todo:${todo.id}`, due: todo.due, todo };
}

export function createVisitTask(visit: VisitWithCustomer, timezone: string): Task {
  const due = getDay(getVisitEndMs(visit), timezone);
  return { kind: 'visits', id: `visit:${visit.id}`, due, visit };
}
