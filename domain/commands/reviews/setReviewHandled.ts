import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';

/** Any member may handle or reopen a review. The first to handle it is recorded. */
export const setReviewHandled = defineCommand({
  name: 'setReviewHandled',
  input: z.object({ review_id: idSchema, handled: z.boolean() }),
  async run({ transaction, actor }, { review_id, handled }) {
    const review = await transaction.require('reviews', review_id);
    if (review.handled === handled) return;
    await transaction.update('reviews', review_id, {
      handled,
      handled_at: handled ? transaction.nowMs : null,
      handled_by_id: handled ? actor.id : null,
    });
  },
});
