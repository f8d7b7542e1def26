import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import type { HistoryEvent } from '@/domain/documents';
import { describeCardEvent, type EventDescription } from './describeCardEvent';

export function useEventDescription(event: HistoryEvent): EventDescription {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { getFullName, getShortName } = useMemberNames();
  const name = event.actor_id ? getShortName(event.actor_id) : t('appName');
  return describeCardEvent(event, { name, formatters, getFullName });
}
