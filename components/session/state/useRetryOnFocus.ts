import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** While `isError` is true, calls `refetch` each time the screen gains focus. */
export function useRetryOnFocus(isError: boolean, refetch: () => void): void {
  // Providers run queries outside any navigator, where `useNavigation` would throw.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!isError) return undefined;
    return navigation?.addListener('focus', () => refetch());
  }, [isError, navigation, refetch]);
}
