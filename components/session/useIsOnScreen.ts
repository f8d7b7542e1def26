import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
