import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

interface AvatarStackProps {
  names: readonly string[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({ names, size = 30, maxCount = 4 }: AvatarStackProps): ReactElement {
  const hiddenCount = names.length - maxCount;
  return (
    <View
      accessible
      role="img"
      aria-label={names.join(', ')}
      className="flex-row items-center pl-1"
    >
      {names.slice(0, maxCount).map((name, index) => (
        <View key={index} className="-ml-1 rounded-pill bg-surface p-0.5">
          <Avatar name={name} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" weight="semibold" color="textSecondary" className="ml-0.5">
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}
