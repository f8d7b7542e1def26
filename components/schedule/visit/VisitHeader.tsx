import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/indicators/Badge';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import type { StopPosition } from '@/components/schedule/useRouteStops';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { getStatusLabel } from '@/components/schedule/visitText';
import { SyncBadge } from '@/components/session/SyncBadge';
import { useNow } from '@/components/session/useNow';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { VisitMenu } from './VisitMenu';

/** A longer date and time would wrap in the large title style. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function VisitHeader({
  visit,
  position: { stop, stopCount },
}: VisitProps & { position: StopPosition }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatVisitDayAndTime, formatClockTime, formatTimezoneLabel } = useVisitFormatters();
  const status = getStatusLabel(visit, useNow());
  const heading = formatVisitDayAndTime(visit);
  const isCompact = useIsNarrowWindow() || heading.length > MAX_LARGE_TITLE_LENGTH;
  const leaveByMs = stop?.approach?.leaveByMs;
  const timezoneLabel = formatTimezoneLabel(visit.start);
  const textProps = { color: 'onPrimary', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

  return (
    <GradientHeader title={t('visit.title')} actions={<VisitMenu visit={visit} />}>
      <View className="gap-0.5 px-1 pb-1">
        <AppText role="heading" variant={isCompact ? 'title' : 'titleLarge'} {...textProps}>
          {heading}
        </AppText>
        {!!visit.title && <AppText {...textProps}>{visit.title}</AppText>}
        <View className="mt-2 flex-row flex-wrap items-center gap-1.5">
          {status ? (
            <Badge {...status} />
          ) : (
            <Badge tone="selected" icon="calendar" label={t('status.scheduled')} />
          )}
          {stop && (
            <Badge
              tone="header"
              label={t('route.stopOf', { number: stop.number, total: stopCount })}
            />
          )}
          {!!leaveByMs && (
            <Badge tone="header" label={t('route.leaveBy', { time: formatClockTime(leaveByMs) })} />
          )}
          {timezoneLabel !== null && (
            <Badge tone="header" icon="globe-outline" label={timezoneLabel} />
          )}
          <SyncBadge isOnHeader />
        </View>
      </View>
    </GradientHeader>
  );
}
