import type { Customer, Review } from '@/domain/documents';
import { RATINGS } from '@/domain/reviews/ratings';
import { joinCustomers } from '@/services/customers/joinCustomers';
import { defineQuery } from '@/services/store/defineQuery';

export type ReviewItem = Review & { customer: Customer | null };

export interface ReviewSummary {
  totalCount: number;
  unhandledCount: number;
  /** 0 while there are no reviews. */
  averageRating: number;
  /** Highest rating first. */
  ratingCounts: { rating: number; count: number }[];
}

/** Lowest rating first, then newest first. */
export const unhandledReviewsQuery = defineQuery({
  name: 'unhandledReviews',
  tables: ['reviews', 'customers'],
  async run({ store }): Promise<ReviewItem[]> {
    const reviews = await store.list(
      'reviews',
      `WHERE data ->> 'handled' = 0 ORDER BY data ->> 'rating', data ->> 'created_at' DESC`,
    );
    return joinCustomers(store, reviews);
  },
});

/** Newest first. */
export const handledReviewsQuery = defineQuery({
  name: 'handledReviews',
  tables: ['reviews', 'customers'],
  async run({ store }, { limit }: { limit: number }): Promise<ReviewItem[]> {
    const reviews = await store.list(
      'reviews',
      `WHERE data ->> 'handled' = 1 ORDER BY data ->> 'created_at' DESC LIMIT ?`,
      [limit],
    );
    return joinCustomers(store, reviews);
  },
});

export const reviewQuery = defineQuery({
  name: 'review',
  tables: ['reviews', 'customers'],
  async run({ store }, reviewId: string | null): Promise<ReviewItem | null> {
    const reviews = await store.list('reviews', 'WHERE id = ?', [reviewId]);
    const [review] = await joinCustomers(store, reviews);
    return review ?? null;
  },
});

export const reviewSummaryQuery = defineQuery({
  name: 'reviewSummary',
  tables: ['reviews'],
  async run({ store }): Promise<ReviewSummary> {
    const groups = await store.query<{ rating: number; count: number }>(
      `SELECT data ->> 'rating' AS rating, count(*) AS count FROM reviews GROUP BY 1`,
    );
    const totalCount = groups.reduce((sum, { count }) => sum + count, 0);
    const ratingSum = groups.reduce((sum, { rating, count }) => sum + rating * count, 0);
    return {
      totalCount,
      unhandledCount: await store.count('reviews', `WHERE data ->> 'handled' = 0`),
      averageRating: totalCount === 0 ? 0 : ratingSum / totalCount,
      ratingCounts: [...RATINGS].reverse().map((rating) => ({
        rating,
        count: groups.find((group) => group.rating === rating)?.count ?? 0,
      })),
    };
  },
});
