import type { Visit } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { DAY_MS } from '@/domain/time';

const REQUEST_INTERVAL_MS = DAY_MS;

/** A visit has at most one review, however many links were sent. */
export function getReviewId(visitId: string): string {
  return `${visitId}_review`;
}

export function wasReviewRequestedRecently(visit: Visit, nowMs: number): boolean {
  const requestedAtMs = visit.review_requested_at;
  return requestedAtMs !== null && nowMs - requestedAtMs < REQUEST_INTERVAL_MS;
}

/** Returns the text that precedes the link. */
export function formatReviewRequestText(companyName: string, customerName: string): string {
  const greeting = customerName ? `Hi ${getFirstName(customerName)}, thanks` : 'Thanks';
  return `${greeting} for choosing ${companyName}! How did we do? Tell us here:`;
}
