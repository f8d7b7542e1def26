import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppStore } from './reduxStore';

/** Tells the `QueryInvalidator` which screen uses a query. */
export function useQuerySubscriber(queryKey: string | null): void {
  const navigation = use(NavigationContext);
  // A covered stack screen stays current, as the forms above it start from its cached results.
  const isInTabs =
    use(NavigationRouteContext)?.name === 'Tabs' || navigation?.getState()?.type === 'tab';
  const { queryInvalidator } = useAppStore();
  useEffect(() => {
    if (queryKey === null) return undefined;
    const removeSubscriber = queryInvalidator.addSubscriber({
      queryKey,
      isHidden: () => isInTabs && !navigation?.isFocused(),
    });
    const removeListener = navigation?.addListener('focus', () =>
      queryInvalidator.flushNonDeferrableQueries(),
    );
    return () => {
      removeSubscriber();
      removeListener?.();
    };
  }, [isInTabs, navigation, queryInvalidator, queryKey]);
}
