import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 780;

/** Returns true on a phone on which a full-height layout needs smaller parts in order to fit. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
