import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function CallsArtwork(): ReactElement {
  return (
    <>
      <Circle cx={116} cy={96} r={58} fill={COLORS.white} />
      <Path
        d="M93 62c4-3 9-2 12 2l8 12c2 4 2 8-2 11l-5 4c4 9 10 15 19 19l4-5c3-4 7-4 11-2l12 8c4 3 5 8 2 12l-4 6c-4 5-11 7-18 5-24-8-42-26-50-50-2-7 0-14 5-18Z"
        fill={COLORS.violet500}
      />
      <Path
        d="M126 74a18 18 0 0 1 16 16m-14-30a32 32 0 0 1 28 28"
        stroke={COLORS.violet300}
        strokeWidth={5}
      />
      <Circle cx={174} cy={44} r={19} fill={COLORS.yellow} />
      <Path d="m167 51 14-14m-11 0h11v11" stroke={COLORS.violet900} strokeWidth={4.5} />
      <Circle cx={66} cy={140} r={12} fill={COLORS.green} />
      <Path d="m61 140 3.5 4 6.5-8" stroke={COLORS.white} strokeWidth={3} />
    </>
  );
}
