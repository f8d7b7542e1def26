import type { OpeningPeriod } from '@/domain/collections/lines';
import { addDays, formatDay, formatMinuteOfDay } from '@/domain/time';
import { i18n } from '@/i18n/i18n';

/** Monday first; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY = '2024-01-07';

export function formatWeekday(weekday: number, pattern: 'EEE' | 'EEEE'): string {
  return formatDay(addDays(REFERENCE_SUNDAY, weekday), pattern);
}

/** Returns a line for each run of consecutive days with equal hours: "Mon–Fri, 8:00 AM–5:00 PM". */
export function describeBusinessHours(periods: OpeningPeriod[] | null): string {
  if (periods === null) return i18n.t('settings:hours.alwaysOpen');
  const runs: { firstDay: string; lastDay: string; hours: string | null }[] = [];
  for (const weekday of WEEKDAYS) {
    const period = periods.find((candidate) => candidate.weekday === weekday);
    const hours = period ? formatPeriod(period) : null;
    const day = formatWeekday(weekday, 'EEE');
    const lastRun = runs[runs.length - 1];
    if (lastRun?.hours === hours) lastRun.lastDay = day;
    else runs.push({ firstDay: day, lastDay: day, hours });
  }
  const lines = runs
    .filter(({ hours }) => hours !== null)
    .map(({ firstDay, lastDay, hours }) =>
      firstDay === lastDay ? `${firstDay}, ${hours}` : `${firstDay}–${lastDay}, ${hours}`,
    );
  return lines.join('\n') || i18n.t('settings:hours.alwaysClosed');
}

function formatPeriod({ open_minute, close_minute }: OpeningPeriod): string {
  return `${formatMinuteOfDay(open_minute)}–${formatMinuteOfDay(close_minute)}`;
}
