import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/layout';
import { useListBottomInset } from './useListBottomInset';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

const CONTENT_STYLE = {
  flexGrow: 1,
  gap: CARD_GAP,
  paddingHorizontal: SCREEN_PADDING,
  paddingTop: 12,
};

interface ScreenScrollViewProps {
  onRefresh?: RefreshHandler;
  testID?: string;
  children: ReactNode;
}

/** The scrolling body of a screen, with screen padding and the card gap between its children. */
export function ScreenScrollView({
  onRefresh,
  testID,
  children,
}: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useListBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      testID={testID}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ ...CONTENT_STYLE, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
