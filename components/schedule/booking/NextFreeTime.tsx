import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { DEFAULT_DURATION_MIN } from '@/domain/visits/visitTime';
import { useVisitSlot } from './useVisitSlot';

/** Inline text with the user's first free time, or `fallback` while it is unknown. */
export function NextFreeTime({ fallback }: { fallback: string }): string {
  const { t } = useTranslation('schedule');
  const { user } = useWorkspace();
  const { formatDayAndTime } = useFormatters();
  const [firstSuggestion] = useVisitSlot(
    { assigneeId: user.id, durationMin: DEFAULT_DURATION_MIN },
    null,
  ).suggestions;
  if (!firstSuggestion) return fallback;
  return t('booking.nextFreeTime', { time: formatDayAndTime(firstSuggestion.start) });
}
