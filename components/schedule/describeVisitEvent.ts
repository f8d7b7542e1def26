import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/tones';
import { outcomeSchema } from '@/domain/collections/visits';
import type { HistoryEvent } from '@/domain/documents';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { OUTCOME_APPEARANCES } from './outcome/outcomeAppearances';
import { formatDuration } from './visitText';

export interface VisitEventDescription {
  icon: IconName;
  tone: Tone;
  /** Without the member's name, as in "Visit rescheduled". */
  title: string;
  /** Empty when the event has nothing to add. */
  detail: string;
}

/** Describes a `visit_*` history event in the user's words. Returns null for any other kind. */
export function describeVisitEvent(
  { kind, payload }: Pick<HistoryEvent, 'kind' | 'payload'>,
  { formatDayAndTime }: Pick<Formatters, 'formatDayAndTime'>,
): VisitEventDescription | null {
  const t = i18n.getFixedT(null, 'schedule');
  const getText = (key: string): string => String(payload[key] ?? '');
  const getTime = (key: string): string => formatDayAndTime(Number(payload[key] ?? 0));

  switch (kind) {
    case 'visit_booked':
      return {
        icon: 'calendar',
        tone: 'info',
        title: t('history.booked'),
        detail: getTime('start'),
      };
    case 'visit_rescheduled':
      return {
        icon: 'time',
        tone: 'warning',
        title: t('history.rescheduled'),
        detail:
          payload.old_start === payload.start
            ? t('history.change', {
                from: formatDuration(Number(payload.old_duration_min)),
                to: formatDuration(Number(payload.duration_min)),
              })
            : t('history.change', { from: getTime('old_start'), to: getTime('start') }),
      };
    case 'visit_reassigned':
      return {
        icon: 'person',
        tone: 'info',
        title: t('history.reassigned'),
        detail: t('history.change', {
          from: getText('old_assignee_name'),
          to: getText('assignee_name'),
        }),
      };
    case 'visit_cancelled':
      return {
        icon: 'close-circle',
        tone: 'danger',
        title: t('history.cancelled'),
        detail: getText('reason'),
      };
    case 'visit_outcome_recorded':
    case 'visit_outcome_corrected': {
      const outcome = outcomeSchema.safeParse(payload.outcome).data;
      if (!outcome) return null;
      return {
        ...OUTCOME_APPEARANCES[outcome],
        title: t(`history.${kind}`, { outcome: t(`outcomes.${outcome}.label`) }),
        detail: getText('note'),
      };
    }
    case 'visit_outcome_removed':
      return {
        icon: 'arrow-undo',
        tone: 'neutral',
        title: t('history.outcomeRemoved'),
        detail: '',
      };
    case 'visit_edited':
      return {
        icon: 'create',
        tone: 'neutral',
        title: t('history.edited'),
        detail: joinDetails(getText('title'), getText('address')),
      };
    case 'visit_deleted':
      return {
        icon: 'trash',
        tone: 'neutral',
        title: t('history.deleted'),
        detail: getTime('start'),
      };
    default:
      return null;
  }
}
