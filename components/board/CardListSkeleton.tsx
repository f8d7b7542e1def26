import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';
import { SkeletonCard } from '@/components/common/states/SkeletonCard';
import { SkeletonShapes } from '@/components/common/states/SkeletonShapes';

const CARD_COUNT = 3;

export function CardListSkeleton(): ReactElement {
  return (
    <View className="gap-2">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SkeletonCard key={index} className="p-3.5">
          <SkeletonShapes height={78}>
            <Rect width="75%" height={14} rx={7} />
            <Circle cx={11} cy={36} r={11} />
            <Rect x={30} y={30} width="42%" height={12} rx={6} />
            <Rect y={59} width="28%" height={16} rx={8} />
            <Rect x="58%" y={56} width="42%" height={22} rx={11} />
          </SkeletonShapes>
        </SkeletonCard>
      ))}
    </View>
  );
}
