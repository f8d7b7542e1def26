import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';
import { SkeletonCard } from '@/components/common/states/SkeletonCard';
import { SkeletonShapes } from '@/components/common/states/SkeletonShapes';
import { RATINGS } from '@/domain/reviews/ratings';

export function ReviewsSkeleton(): ReactElement {
  return (
    <View className="gap-2.5 px-4 pt-3">
      <SkeletonCard className="p-3.5">
        <SkeletonShapes height={84}>
          <Rect width={88} height={84} rx={16} />
          {RATINGS.map((rating, index) => (
            <Rect key={rating} x="40%" y={index * 18 + 2} width="60%" height={8} rx={4} />
          ))}
        </SkeletonShapes>
      </SkeletonCard>
      {[0, 1].map((index) => (
        <SkeletonCard key={index} className="p-3.5">
          <SkeletonShapes height={156}>
            <Circle cx={22} cy={22} r={22} />
            <Rect x={56} y={4} width="45%" height={14} rx={7} />
            <Rect x={56} y={26} width="28%" height={12} rx={6} />
            <Rect y={58} width="100%" height={12} rx={6} />
            <Rect y={80} width="70%" height={12} rx={6} />
            <Rect y={110} width="100%" height={46} rx={23} />
          </SkeletonShapes>
        </SkeletonCard>
      ))}
    </View>
  );
}
