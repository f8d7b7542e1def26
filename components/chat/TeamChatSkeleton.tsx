import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConversationSkeleton } from '@/components/inbox/conversation/ConversationSkeleton';

export function TeamChatSkeleton(): ReactElement {
  return (
    <View className="px-4">
      <ConversationSkeleton />
    </View>
  );
}
