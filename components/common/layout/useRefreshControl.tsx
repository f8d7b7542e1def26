import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/components/common/theme/useColors';

/** The spinner is shown until the returned promise settles. */
export type RefreshHandler = () => Promise<unknown>;

/** Returns the `refreshControl` prop of a scroll view, or `undefined` without `onRefresh`. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.borderStrong}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
