import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppStore } from './reduxStore';

/** Tells the `QueryInvalidator` which screen uses a query. A component outside any screen counts as focused. */
export function useQuerySubscriber(queryName: string): void {
  const navigation = use(NavigationContext);
  const { queryInvalidator } = useAppStore();
  useEffect(() => {
    const removeSubscriber = queryInvalidator.addSubscriber({
      queryName,
      isFocused: () => navigation?.isFocused() ?? true,
    });
    const removeListener = navigation?.addListener('focus', () =>
      queryInvalidator.flushUrgentQueries(),
    );
    return () => {
      removeSubscriber();
      removeListener?.();
    };
  }, [navigation, queryInvalidator, queryName]);
}
