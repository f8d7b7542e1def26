import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function LockedArtwork(): ReactElement {
  return (
    <>
      <Circle cx={120} cy={92} r={58} fill={COLORS.white} />
      <Path d="M101 84V71a19 19 0 0 1 38 0v13" stroke={COLORS.violet900} strokeWidth={8} />
      <Rect x={86} y={80} width={68} height={52} rx={14} fill={COLORS.violet500} />
      <Circle cx={120} cy={101} r={7} fill={COLORS.white} />
      <Path d="M120 104v12" stroke={COLORS.white} strokeWidth={6} />
      <Circle cx={174} cy={48} r={18} fill={COLORS.yellow} />
      <Path d="M174 39v10m0 8v.1" stroke={COLORS.violet900} strokeWidth={4.5} />
    </>
  );
}
