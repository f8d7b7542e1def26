import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThreadSkeleton } from '@/components/common/messaging/ThreadSkeleton';

export function TeamChatSkeleton(): ReactElement {
  return (
    <View className="px-4">
      <ThreadSkeleton />
    </View>
  );
}
