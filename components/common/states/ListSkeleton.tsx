import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { SkeletonCard } from './SkeletonCard';
import { SkeletonShapes } from './SkeletonShapes';

const ROW_HEIGHT = 62;

interface ListSkeletonProps {
  rowCount?: number;
  /** Adds the margins of a SectionedList. Pass false inside a padded container. */
  hasMargin?: boolean;
}

export function ListSkeleton({ rowCount = 6, hasMargin = true }: ListSkeletonProps): ReactElement {
  const rowOffsets = Array.from({ length: rowCount }, (_, index) => index * ROW_HEIGHT);
  return (
    <SkeletonCard className={`px-3.5 ${hasMargin ? 'mx-4 mt-3' : ''}`}>
      <SkeletonShapes height={rowCount * ROW_HEIGHT}>
        {rowOffsets.flatMap((y, index) => [
          <Circle key={`avatar-${y}`} cx={20} cy={y + ROW_HEIGHT / 2} r={20} />,
          <Rect
            key={`title-${y}`}
            x={52}
            y={y + 14}
            width={index % 2 ? '44%' : '36%'}
            height={14}
            rx={7}
          />,
          <Rect
            key={`subtitle-${y}`}
            x={52}
            y={y + 36}
            width={index % 2 ? '56%' : '68%'}
            height={11}
            rx={5.5}
          />,
        ])}
      </SkeletonShapes>
    </SkeletonCard>
  );
}
