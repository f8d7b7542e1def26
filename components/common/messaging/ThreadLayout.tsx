import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardSpacer } from '@/components/common/layout/KeyboardSpacer';

interface ThreadLayoutProps {
  composer: ReactNode;
  children: ReactNode;
}

/** Docks `composer` above the keyboard or the safe area. Must end at the bottom of the window. */
export function ThreadLayout({ composer, children }: ThreadLayoutProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-1 overflow-hidden">{children}</View>
      <View className="border-t border-border bg-surface">
        {composer}
        <KeyboardSpacer />
      </View>
    </View>
  );
}
