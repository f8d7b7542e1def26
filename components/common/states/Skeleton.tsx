import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { RADII } from '@/constants/layout';
import { SkeletonShapes, type SkeletonSize } from './SkeletonShapes';

/** One placeholder block. With equal `width` and `height` up to 44, it is a circle. */
export function Skeleton({
  width,
  height,
  radius = Math.min(height / 2, RADII.card),
}: SkeletonSize & { radius?: number }): ReactElement {
  return (
    <SkeletonShapes width={width} height={height}>
      <Rect width="100%" height={height} rx={radius} ry={radius} />
    </SkeletonShapes>
  );
}
