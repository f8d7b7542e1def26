import { MINUTE_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import type { RateLimit } from '@/functions/src/core/rateLimit';

export const GEOCODING_LIMIT: RateLimit = { name: 'geocoding', maxCount: 60, windowMs: MINUTE_MS };

/** The latest window that has reservations. It lies in the future while there is a backlog. */
interface RateWindow {
  count: number;
  window_end: number;
}

/** Reserves one request in the first window of `subjectId` that has room, and returns its delay in ms. */
export async function reserveGeocodingRequest(
  transaction: ServerTransaction,
  subjectId: string,
): Promise<number> {
  const { nowMs } = transaction;
  const id = `${GEOCODING_LIMIT.name}_${subjectId}`;
  const latestWindow = await transaction.getPrivate<RateWindow>('rate_limits', id);
  const { count, window_end } = getAvailableWindow(latestWindow, nowMs);
  transaction.setPrivate('rate_limits', id, {
    count: count + 1,
    window_end,
    expires_at: new Date(window_end),
  });
  return Math.max(0, window_end - GEOCODING_LIMIT.windowMs - nowMs);
}

function getAvailableWindow(latestWindow: RateWindow | null, nowMs: number): RateWindow {
  const { maxCount, windowMs } = GEOCODING_LIMIT;
  if (!latestWindow || latestWindow.window_end <= nowMs) {
    return { count: 0, window_end: nowMs + windowMs };
  }
  if (latestWindow.count < maxCount) return latestWindow;
  return { count: 0, window_end: latestWindow.window_end + windowMs };
}
