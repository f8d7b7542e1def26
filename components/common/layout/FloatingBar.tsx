import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '@/components/common/overlays/useToastClearance';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/layout';
import { useTabBarHeight } from './useTabBarHeight';

const styles = StyleSheet.create({ bar: { pointerEvents: 'box-none' } });

interface FloatingBarProps {
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** An end-aligned row over the content, for the OfflinePill and the FloatingActionButton. */
export function FloatingBar({ isAboveTabBar = true, children }: FloatingBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const bottom = isAboveTabBar ? tabBarHeight + CARD_GAP : insets.bottom + SCREEN_PADDING;
  const measureHeight = useToastClearance(bottom);
  return (
    <View
      onLayout={measureHeight}
      className="absolute inset-x-4 flex-row items-end justify-end gap-2.5"
      style={[styles.bar, { bottom }]}
    >
      {children}
    </View>
  );
}
