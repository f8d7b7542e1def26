import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CounterTileSkeleton } from '@/components/common/states/CounterTileSkeleton';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { Skeleton } from '@/components/common/states/Skeleton';
import { SkeletonCard } from '@/components/common/states/SkeletonCard';
import { RADII } from '@/constants/layout';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard isRaised className="gap-3 p-4">
        <View className="flex-row gap-3">
          <View className="flex-1 justify-between">
            <Skeleton width="50%" height={20} />
            <Skeleton width="70%" height={20} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="60%" height={12} />
          </View>
          <Skeleton width={88} height={94} radius={RADII.input} />
        </View>
        <View className="flex-row gap-2">
          {[0, 1].map((index) => (
            <View key={index} className="flex-1">
              <Skeleton height={46} />
            </View>
          ))}
        </View>
      </SkeletonCard>
      {[0, 1].map((index) => (
        <View key={index} className="flex-row gap-2.5">
          <CounterTileSkeleton />
          <CounterTileSkeleton />
        </View>
      ))}
      <View className="px-1 pt-2">
        <Skeleton width="42%" height={14} />
      </View>
      <ListSkeleton rowCount={2} hasMargin={false} />
    </>
  );
}
