import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { Skeleton } from '@/components/common/states/Skeleton';
import { RADII } from '@/constants/layout';
import { MAP_HEIGHT } from './route/RouteMapCard';

export function ScheduleSkeleton(): ReactElement {
  return (
    <View className="gap-2.5 px-4">
      <Skeleton height={MAP_HEIGHT} radius={RADII.card} />
      <ListSkeleton rowCount={4} hasMargin={false} />
    </View>
  );
}
