import { getFirstStage } from '@/domain/board/stages';
import { isLowRating } from '@/domain/reviews/ratings';
import { getDay, getDayRange } from '@/domain/time';
import { isOverdue } from '@/domain/todos/dueGroups';
import {
  boardListQuery,
  salesSummaryQuery,
  type SalesSummary,
} from '@/services/board/board.queries';
import { findSalesBoard } from '@/services/board/boardRows';
import { unhandledReviewsQuery } from '@/services/reviews/reviews.queries';
import { visitsNeedingOutcomeQuery } from '@/services/schedule/visits.queries';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';
import { createVisitTask, type TasksArgument } from '@/services/todos/tasks.queries';

export interface HomeSummary extends SalesSummary {
  todayLeadCount: number;
  reviewCount: number;
  lowRatingCount: number;
  missingOutcomeCount: number;
  overdueOutcomeCount: number;
}

/** Home's tiles. They count the results of their lists' own queries, so the two cannot differ. */
export const homeSummaryQuery = defineQuery({
  name: 'homeSummary',
  tables: [
    ...salesSummaryQuery.tables,
    ...unhandledReviewsQuery.tables,
    ...visitsNeedingOutcomeQuery.tables,
  ],
  async run(context, { nowMs, timezone }: TasksArgument): Promise<HomeSummary> {
    const today = getDay(nowMs, timezone);
    const reviews = await unhandledReviewsQuery.run(context);
    const visits = await visitsNeedingOutcomeQuery.run(context, { nowMs });
    const visitTasks = visits.map((visit) => createVisitTask(visit, timezone));
    return {
      ...(await salesSummaryQuery.run(context)),
      todayLeadCount: await countLeadsSince(context, getDayRange(today, timezone).startMs),
      reviewCount: reviews.length,
      lowRatingCount: reviews.filter((review) => isLowRating(review.rating)).length,
      missingOutcomeCount: visitTasks.length,
      overdueOutcomeCount: visitTasks.filter((task) => isOverdue(task, today)).length,
    };
  },
});

async function countLeadsSince(context: QueryContext, sinceMs: number): Promise<number> {
  const stage = getFirstStage(findSalesBoard(await boardListQuery.run(context))?.stages ?? []);
  return context.store.count(
    'cards',
    `WHERE data ->> 'stage_id' = ? AND data ->> 'stage_entered_at' >= ?`,
    [stage?.id ?? null, sinceMs],
  );
}
