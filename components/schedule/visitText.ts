import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/tones';
import type { Visit } from '@/domain/documents';
import { formatInstant, type TimeRange } from '@/domain/time';
import { needsOutcome } from '@/domain/visits/visitTime';
import { i18n } from '@/i18n/i18n';
import { OUTCOME_APPEARANCES } from './outcome/outcomeAppearances';

const t = i18n.getFixedT(null, 'schedule');

export interface StatusLabel {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** "45 min", "2 hr" or "1 hr 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return t('duration.minutes', { minutes });
  return minutes === 0 ? t('duration.hours', { hours }) : t('duration.both', { hours, minutes });
}

/** "8:00–9:00 AM" or "11:30 AM–12:30 PM". */
export function formatTimeRange({ startMs, endMs }: TimeRange, timezone: string): string {
  const isSamePeriod =
    formatInstant(startMs, timezone, 'a') === formatInstant(endMs, timezone, 'a');
  const startText = formatInstant(startMs, timezone, isSamePeriod ? 'h:mm' : 'h:mm a');
  return `${startText}–${formatInstant(endMs, timezone, 'h:mm a')}`;
}

/** "12 min drive", or a dash when the duration is unknown. */
export function formatDrive(durationMin: number | null | undefined): string {
  return typeof durationMin === 'number'
    ? t('route.drive', { duration: formatDuration(durationMin) })
    : t('route.driveUnknown');
}

/** Returns the outcome, "Cancelled" or "Needs outcome"; null for a visit that is still ahead. */
export function getStatusLabel(visit: Visit, nowMs: number): StatusLabel | null {
  if (visit.status === 'cancelled')
    return { label: t('status.cancelled'), tone: 'neutral', icon: 'close-circle' };
  if (visit.outcome) {
    return { label: t(`outcomes.${visit.outcome}.label`), ...OUTCOME_APPEARANCES[visit.outcome] };
  }
  return needsOutcome(visit, nowMs) ? { label: t('status.needsOutcome'), tone: 'danger' } : null;
}
