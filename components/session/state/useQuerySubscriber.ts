import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppStore } from './reduxStore';

/** Tells the `QueryInvalidator` which screen uses a query. */
export function useQuerySubscriber(queryKey: string | null): void {
  const navigation = use(NavigationContext);
  const { queryInvalidator } = useAppStore();
  useEffect(() => {
    if (queryKey === null) return undefined;
    const removeSubscriber = queryInvalidator.addSubscriber({
      queryKey,
      // A covered stack screen stays current, as the forms above it start from its cached results.
      isHidden: () => navigation?.getState().type === 'tab' && !navigation.isFocused(),
    });
    const removeListener = navigation?.addListener('focus', () =>
      queryInvalidator.flushNonDeferrableQueries(),
    );
    return () => {
      removeSubscriber();
      removeListener?.();
    };
  }, [navigation, queryInvalidator, queryKey]);
}
