import { tzName, tzOffset } from '@date-fns/tz';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { formatInstant } from '@/domain/time';
import { getVisitEndMs, type VisitTime } from '@/domain/visits/visitTime';
import type { Formatters } from '@/i18n/formatters';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { formatTimeRange } from './visitText';

export interface VisitFormatters extends Formatters {
  /** "10:08" */
  formatClockTime(instantMs: number): string;
  /** "8:00–9:00 AM" */
  formatVisitTime(visit: VisitTime): string;
  /** "Today, 8:00–9:00 AM" */
  formatVisitDayAndTime(visit: VisitTime): string;
  formatVisitCustomer(visit: VisitWithCustomer): string;
  /** "Times in EST", or null while the phone's clock shows the organisation's time. */
  formatTimezoneLabel(instantMs: number): string | null;
}

export function useVisitFormatters(): VisitFormatters {
  const { t } = useTranslation('schedule');
  const { timezone } = useWorkspace().organisation;
  const formatters = useFormatters();
  return useMemo(() => {
    const formatVisitTime = (visit: VisitTime): string =>
      formatTimeRange({ startMs: visit.start, endMs: getVisitEndMs(visit) }, timezone);
    return {
      ...formatters,
      formatVisitTime,
      formatClockTime: (instantMs) => formatInstant(instantMs, timezone, 'h:mm'),
      formatVisitDayAndTime: (visit) =>
        `${formatters.formatDayLabel(visit.start)}, ${formatVisitTime(visit)}`,
      formatVisitCustomer: ({ customer }) =>
        customer ? formatters.formatCustomerName(customer) : t('unknownCustomer'),
      formatTimezoneLabel(instantMs) {
        const date = new Date(instantMs);
        const isSameOffset = tzOffset(timezone, date) === -date.getTimezoneOffset();
        return isSameOffset ? null : t('timezone', { zone: tzName(timezone, date, 'short') });
      },
    };
  }, [formatters, t, timezone]);
}
