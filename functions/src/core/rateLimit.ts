import { createHash } from 'node:crypto';
import { DomainError } from '@/domain/errors';
import type { Server } from './server';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitRecord {
  count: number;
  window_end: number;
}

/** Counts one use by `subject`, or refuses with `rate_limited` once its window is full. */
export async function consumeRateLimit(
  server: Server,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const subjectHash = createHash('sha256').update(subject).digest('hex');
  const reference = server.firestore.collection('rate_limits').doc(`${limit.name}_${subjectHash}`);
  await server.firestore.runTransaction(async (transaction) => {
    const nowMs = server.getNowMs();
    const stored = (await transaction.get(reference)).data() as RateLimitRecord | undefined;
    const { count, window_end } =
      stored && stored.window_end > nowMs
        ? stored
        : { count: 0, window_end: nowMs + limit.windowMs };
    if (count >= limit.maxCount) {
      throw new DomainError(
        'rate_limited',
        `${limit.name} allows ${limit.maxCount} uses in ${limit.windowMs} ms`,
      );
    }
    transaction.set(reference, { count: count + 1, window_end, expires_at: new Date(window_end) });
  });
}
