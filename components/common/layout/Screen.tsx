import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface ScreenProps {
  background?: 'background' | 'surface';
  testID?: string;
  children: ReactNode;
}

/** Root view of a screen. Its header applies the top safe area, and its list or footer the bottom. */
export function Screen({ background = 'background', testID, children }: ScreenProps): ReactElement {
  return (
    <View
      testID={testID}
      className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'}`}
    >
      {children}
    </View>
  );
}
