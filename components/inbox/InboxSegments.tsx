import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import { SEGMENTS, useSegmentCounts, type Segment } from './useSegmentCounts';

interface InboxSegmentsProps {
  lineId: string | null;
  value: Segment;
  onChange: (segment: Segment) => void;
}

/** Reads the counts itself, so that a new count does not render the list. */
export function InboxSegments({ lineId, value, onChange }: InboxSegmentsProps): ReactElement {
  const { t } = useTranslation('inbox');
  const counts = useSegmentCounts(lineId);
  const options = SEGMENTS.map((segment) => ({
    value: segment,
    label: t(`segments.${segment}`),
    count: counts[segment] || undefined,
  }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
