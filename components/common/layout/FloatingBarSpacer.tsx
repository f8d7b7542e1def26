import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A list footer that lets the last row scroll above a FloatingBar, on a screen outside the tabs. */
export function FloatingBarSpacer(): ReactElement {
  return <View className="h-[72px]" />;
}
