import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 780;

/** True on phones where the call screens need smaller keys in order to fit without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
