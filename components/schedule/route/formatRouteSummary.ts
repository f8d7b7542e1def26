import { formatDrive, formatDuration } from '@/components/schedule/visitText';
import { getDriveTotal, type RouteStop } from '@/domain/visits/route';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';

/** "4 stops · 39 min driving". A total that lacks a drive ends in a plus sign. */
export function formatRouteSummary(stops: RouteStop[]): string {
  const t = i18n.getFixedT(null, 'schedule');
  const stopCount = t('route.stops', { count: stops.length });
  const { durationMin, isComplete } = getDriveTotal(stops);
  if (durationMin === null) return joinDetails(stopCount, !isComplete && formatDrive(null));
  const duration = formatDuration(durationMin);
  return joinDetails(stopCount, t(isComplete ? 'route.total' : 'route.partialTotal', { duration }));
}
