import { memo, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/common/controls/SegmentedControl';
import type { Stage } from '@/domain/documents';

interface StageTabsProps {
  stages: Stage[];
  /** One for each stage; set while a filter is active. */
  matchCounts?: number[];
  activeIndex: number;
  onChange: (index: number) => void;
}

export const StageTabs = memo(function StageTabs({
  stages,
  matchCounts,
  activeIndex,
  onChange,
}: StageTabsProps): ReactElement {
  const options = stages.map((stage, index) => ({
    value: index,
    label: stage.name,
    count: matchCounts?.[index],
  }));
  return <SegmentedControl options={options} value={activeIndex} onChange={onChange} />;
});
