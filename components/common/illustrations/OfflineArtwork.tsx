import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function OfflineArtwork(): ReactElement {
  return (
    <>
      <Path d="M76 134a30 30 0 0 1-4-60 44 44 0 0 1 85-8 34 34 0 0 1 7 68Z" fill={COLORS.white} />
      <Path d="M88 88a42 42 0 0 1 58 0" stroke={COLORS.violet100} strokeWidth={7} />
      <Path d="M100 102a25 25 0 0 1 34 0" stroke={COLORS.violet300} strokeWidth={7} />
      <Circle cx={117} cy={117} r={6.5} fill={COLORS.violet600} />
      <Path d="M70 152h36m14 0h14" stroke={COLORS.violet300} strokeWidth={4} />
      <Circle cx={176} cy={128} r={22} fill={COLORS.yellow} />
      <Path d="m168 120 16 16m0-16-16 16" stroke={COLORS.violet900} strokeWidth={5} />
    </>
  );
}
