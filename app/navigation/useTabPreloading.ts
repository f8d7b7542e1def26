import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useAppStore } from '@/components/session/state/reduxStore';
import { useIsLoaded } from '@/components/session/useSyncStatus';

const PRELOADED_TAB_NAMES = ['Inbox', 'Board'];

/** Mounts tabs one by one while the app is idle, so that their first opening is as fast as a switch. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  const isLoaded = useIsLoaded();
  const { waitForQueries } = useAppStore();

  useEffect(() => {
    let isCancelled = false;
    async function preloadTabs(): Promise<void> {
      for (const tabName of PRELOADED_TAB_NAMES) {
        await waitForQueries();
        // The next frame draws the query results.
        await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
        if (isCancelled) return;
        // Preloading would clear the parameters of a tab that a link has opened.
        const route = navigation.getState().routes.find(({ name }) => name === tabName);
        if (!route?.params) navigation.preload(tabName);
      }
    }
    if (isLoaded) void preloadTabs();
    return () => {
      isCancelled = true;
    };
  }, [isLoaded, navigation, waitForQueries]);
}
