import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { formatDuration } from '@/components/schedule/visitText';
import { getOverlapMinutes, type VisitTime } from '@/domain/visits/visitTime';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { useDescribeOverlaps } from './useDescribeOverlaps';

interface OverlapBannerProps {
  slot: VisitTime;
  overlaps: VisitWithCustomer[];
}

export function OverlapBanner({ slot, overlaps }: OverlapBannerProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const describeOverlaps = useDescribeOverlaps();
  const [firstOverlap] = overlaps;
  if (!firstOverlap) return null;
  const duration = formatDuration(getOverlapMinutes(slot, firstOverlap));
  return (
    <Banner
      tone="warning"
      title={t('booking.overlapTitle', { count: overlaps.length, duration })}
      message={describeOverlaps(overlaps)}
    />
  );
}
