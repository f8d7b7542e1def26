import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function FilesArtwork(): ReactElement {
  return (
    <>
      <Path
        d="M50 62a12 12 0 0 1 12-12h30l14 14h72a12 12 0 0 1 12 12v62H50z"
        fill={COLORS.violet600}
      />
      <Rect
        x={72}
        y={30}
        width={56}
        height={76}
        rx={9}
        fill={COLORS.white}
        transform="rotate(-8 100 68)"
      />
      <Path
        d="M84 48h30M84 61h22M84 74h26"
        stroke={COLORS.violet100}
        strokeWidth={5}
        transform="rotate(-8 100 68)"
      />
      <Rect x={120} y={42} width={58} height={62} rx={9} fill={COLORS.violet100} />
      <Circle cx={163} cy={58} r={7} fill={COLORS.yellow} />
      <Path d="m124 92 17-24 12 15 7-7 14 16z" fill={COLORS.green} />
      <Path
        d="M56 90h128a12 12 0 0 1 12 13l-4 39a14 14 0 0 1-14 12H62a14 14 0 0 1-14-12l-4-39a12 12 0 0 1 12-13Z"
        fill={COLORS.violet500}
      />
      <Path d="M120 136v-26m-11 10 11-11 11 11" stroke={COLORS.white} strokeWidth={5.5} />
    </>
  );
}
