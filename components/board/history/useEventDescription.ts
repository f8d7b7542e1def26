import { useMemberNames } from '@/components/board/useMemberNames';
import { useFormatters } from '@/components/session/useFormatters';
import type { HistoryEvent } from '@/domain/documents';
import { describeCardEvent, type EventDescription } from './describeCardEvent';

export function useEventDescription(event: HistoryEvent): EventDescription {
  const formatters = useFormatters();
  const { getFullName, getShortName } = useMemberNames();
  return describeCardEvent(event, { name: getShortName(event.actor_id), formatters, getFullName });
}
