import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/tones';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme/useColors';

const DEFAULT_SIZE = 40;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = DEFAULT_SIZE,
  isRound = false,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const borderRadius = isRound ? RADII.pill : (RADII.iconTile * size) / DEFAULT_SIZE;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}
