import { getDay } from '@/domain/time';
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

/** Everything that needs the user. A visit is due on the day it ends, a review on the day it arrives. */
export const myTasksQuery = defineQuery({
  name: 'myTasks',
  tables: [
    ...visitsNeedingOutcomeQuery.tables,
    ...myTodosQuery.tables,
    ...unhandledReviewsQuery.tables,
  ],
  async run(context, { nowMs, timezone }: TasksArgument): Promise<Task[]> {
    const visits = await visitsNeedingOutcomeQuery.run(context, { nowMs });
    const todos = await myTodosQuery.run(context);
    const reviews = await unhandledReviewsQuery.run(context);
    return [
      ...visits.map((visit) => createVisitTask(visit, timezone)),
      ...todos.map(createTodoTask),
      ...reviews.map((review): Task => ({
        kind: 'reviews',
        id: `review:${review.id}`,
        due: getDay(review.created_at, timezone),
        review,
      })),
    ];
  },
});

export function createTodoTask(todo: TodoItem): Task {
  return { kind: 'todos', id: `todo:${todo.id}`, due: todo.due, todo };
}

export function createVisitTask(visit: VisitWithCustomer, timezone: string): Task {
  const due = getDay(getVisitEndMs(visit), timezone);
  return { kind: 'visits', id: `visit:${visit.id}`, due, visit };
}
