import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';

export interface QuotedMessageProps {
  author: string;
  text: string;
}

export function QuotedMessage({ author, text }: QuotedMessageProps): ReactElement {
  return (
    <View className="mt-0.5 overflow-hidden rounded-xl bg-accent-subtle py-1.5 pl-3 pr-2.5">
      <View className="absolute inset-y-0 left-0 w-[3px] bg-accent" />
      <AppText variant="caption" weight="semibold" color="accent" numberOfLines={1}>
        {author}
      </AppText>
      <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
        {text}
      </AppText>
    </View>
  );
}
