import type { PhoneLine } from '@/domain/documents';
import { getDay, getMinuteOfDay } from '@/domain/time';

export function isLineOpen(
  line: Pick<PhoneLine, 'business_hours'>,
  nowMs: number,
  timezone: string,
): boolean {
  if (line.business_hours === null) return true;
  const weekday = new Date(getDay(nowMs, timezone)).getUTCDay();
  const minute = getMinuteOfDay(nowMs, timezone);
  return line.business_hours.some(
    (period) =>
      period.weekday === weekday && minute >= period.open_minute && minute < period.close_minute,
  );
}
