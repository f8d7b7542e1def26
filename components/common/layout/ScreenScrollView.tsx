import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/layout';
import { useListBottomInset } from './useListBottomInset';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

const CONTENT_STYLE = {
  flexGrow: 1,
  gap: CARD_GAP,
  paddingHorizontal: SCREEN_PADDING,
};
const TOP_PADDING = 12;

interface ScreenScrollViewProps {
  /** The `overlap` of the GradientHeader above. */
  headerOverlap?: number;
  onRefresh?: RefreshHandler;
  testID?: string;
  children: ReactNode;
}

/** The scrolling body of a screen, with screen padding and the card gap between its children. */
export function ScreenScrollView({
  headerOverlap = 0,
  onRefresh,
  testID,
  children,
}: ScreenScrollViewProps): ReactElement {
  const paddingTop = headerOverlap > 0 ? 0 : TOP_PADDING;
  const paddingBottom = useListBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      testID={testID}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ ...CONTENT_STYLE, paddingTop, paddingBottom }}
    >
      {/* Covers the gradient as it scrolls, so that text between cards stays on the background. */}
      {headerOverlap > 0 && (
        <View
          className="absolute inset-x-0 bottom-0 bg-background"
          style={{ top: headerOverlap }}
        />
      )}
      {children}
    </ScrollView>
  );
}
