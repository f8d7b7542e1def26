import { buildTestCompany } from '@/dev/seed/company';
import { setReviewHandled } from '@/domain/commands/reviews/setReviewHandled';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { handledReviewsQuery, reviewSummaryQuery, unhandledReviewsQuery } from './reviews.queries';

function createPhoneWithReviews(...reviews) {
  const company = buildTestCompany();
  for (const review of reviews) company.seed.add('reviews', { text: '', ...review });
  return createTestPhone(company);
}

test('reviews to handle are listed lowest rating first', async () => {
  const phone = await createPhoneWithReviews(
    { rating: 5 },
    { rating: 2 },
    { rating: 1, handled: true },
  );

  expect(await phone.runQuery(unhandledReviewsQuery)).toMatchObject([{ rating: 2 }, { rating: 5 }]);
});

test('the summary covers handled and unhandled reviews', async () => {
  const phone = await createPhoneWithReviews(
    { rating: 5 },
    { rating: 5, handled: true },
    { rating: 2 },
  );

  expect(await phone.runQuery(reviewSummaryQuery)).toMatchObject({
    totalCount: 3,
    unhandledCount: 2,
    averageRating: 4,
    ratingCounts: [2, 0, 0, 1, 0].map((count) => ({ count })),
  });
});

test('marking a review handled records the member', async () => {
  const phone = await createPhoneWithReviews({ id: 'review', rating: 2 });

  await phone.outbox.enqueue(setReviewHandled, { review_id: 'review', handled: true });

  expect(await phone.runQuery(handledReviewsQuery, { limit: 10 })).toMatchObject([
    { handled_by_id: phone.account.userId },
  ]);
});

test('a reopened review is to handle again', async () => {
  const phone = await createPhoneWithReviews({
    id: 'review',
    rating: 2,
    handled: true,
    handled_by_id: 'grace',
  });

  await phone.outbox.enqueue(setReviewHandled, { review_id: 'review', handled: false });

  expect(await phone.runQuery(unhandledReviewsQuery)).toMatchObject([{ handled_by_id: null }]);
});
