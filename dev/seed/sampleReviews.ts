import { getReviewId } from '@/domain/reviews/reviewRequests';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { addCustomer } from './company';
import { getSampleVisitId, type SampleCompany } from './sampleCompany';

const UNHANDLED_REVIEWS = [
  {
    customerKey: 'wes',
    rating: 2,
    ageMin: 140,
    text: 'The repair was fine, but the plumber came 50 minutes late and nobody called to tell me. I had to miss a meeting.',
  },
  {
    customerKey: 'imani',
    rating: 5,
    ageMin: 172,
    text: 'Maya had the softener in within two hours and left the garage cleaner than she found it.',
  },
] as const;

/** The name, rating and comment of earlier customers, newest first. */
const HANDLED_REVIEWS: [string, number, string][] = [
  ['Yolanda Pierce', 5, 'Luis had our heat back on within the hour.'],
  ['Victor Amari', 5, 'Clear price up front, and no surprises on the bill.'],
  ['Rosa Delgado', 4, 'Good work on the shower valve. It took a few days to get a slot.'],
  ['Sam Okafor', 5, ''],
  ['Tessa Marlowe', 5, 'They texted when they were on the way and wore shoe covers inside.'],
  ['Walter Brandt', 5, 'Found a slab leak that two other companies missed.'],
  ['Uma Sethi', 3, 'The drain is clear, but it needed a second visit.'],
  ['Quentin Hale', 5, 'Answered on a Sunday night and talked me through shutting off the water.'],
  ['Renee Fontaine', 5, 'Dev explained every option without pushing the expensive one.'],
  ['Zach Moreno', 4, ''],
  ['Sylvia Park', 5, 'Third time using Juniper. Always on time.'],
  ['Theo Vance', 5, 'The new water heater went in the same day.'],
];

export function addSampleReviews({ seed, customers, users, nowMs }: SampleCompany): void {
  for (const { customerKey, rating, ageMin, text } of UNHANDLED_REVIEWS) {
    const customer = customers[customerKey];
    const visitId = getSampleVisitId(customer);
    seed.add('reviews', {
      id: getReviewId(visitId),
      created_at: nowMs - ageMin * MINUTE_MS,
      customer_id: customer.id,
      visit_id: visitId,
      rating,
      text,
    });
  }
  for (const [index, [name, rating, text]] of HANDLED_REVIEWS.entries()) {
    const customer = addCustomer(seed, { name, phone: `+17375550${110 + index}` });
    const createdAtMs = nowMs - (index * 4 + 3) * DAY_MS;
    seed.add('reviews', {
      created_at: createdAtMs,
      customer_id: customer.id,
      rating,
      text,
      handled: true,
      handled_at: createdAtMs + HOUR_MS,
      handled_by_id: (index % 3 === 0 ? users.maya : users.grace).id,
    });
  }
}
