import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { RADII } from '@/constants/layout';
import { SkeletonCard } from './SkeletonCard';
import { SkeletonShapes } from './SkeletonShapes';

export function CounterTileSkeleton(): ReactElement {
  return (
    <SkeletonCard className="flex-1 px-3.5 py-3">
      <SkeletonShapes height={66}>
        <Rect width={40} height={40} rx={RADII.iconTile} />
        <Rect x={52} y={8} width={32} height={24} rx={8} />
        <Rect y={50} width="78%" height={12} rx={6} />
      </SkeletonShapes>
    </SkeletonCard>
  );
}
