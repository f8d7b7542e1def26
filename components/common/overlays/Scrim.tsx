import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** Dims the screen behind a sheet or dialog. Screen readers use that overlay's own button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="scrim"
      onPress={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}
