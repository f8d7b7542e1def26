import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Reads the focused route from outside a navigator, where `useNavigationState` is not available. */
export function useCurrentRouteValue<Value extends string | boolean | null>(
  selectValue: (route: Route<string> | undefined) => Value,
): Value {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('useCurrentRouteValue must be called inside NavigationContainer');
  const subscribeToState = useCallback(
    (listener: () => void) => container.addListener('state', listener),
    [container],
  );
  return useSyncExternalStore(subscribeToState, () =>
    selectValue(container.isReady() ? container.getCurrentRoute() : undefined),
  );
}
