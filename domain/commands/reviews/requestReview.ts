import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { getReviewId, wasReviewRequestedRecently } from '@/domain/reviews/reviewRequests';

/**
 * Records the request on the visit; the server then creates the link and texts it.
 * Does nothing if the customer has answered, or if any member asked within the last day.
 */
export const requestReview = defineCommand({
  name: 'requestReview',
  input: z.object({ visit_id: idSchema }),
  async run({ transaction }, { visit_id }) {
    const organisation = await transaction.require('organisations', transaction.orgId);
    if (!organisation.review_requests_enabled) {
      throw new DomainError('review_requests_disabled', 'review_requests_enabled is false');
    }
    const visit = await transaction.require('visits', visit_id);
    if (visit.outcome !== 'won') {
      throw new DomainError(
        'visit_not_won',
        `Visit ${visit_id} has outcome ${visit.outcome}, expected won`,
      );
    }
    if (wasReviewRequestedRecently(visit, transaction.nowMs)) return;
    if (await transaction.get('reviews', getReviewId(visit_id))) return;
    await transaction.update('visits', visit_id, { review_requested_at: transaction.nowMs });
  },
});
