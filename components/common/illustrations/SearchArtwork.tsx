import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function SearchArtwork(): ReactElement {
  return (
    <>
      <Rect x={56} y={30} width={100} height={120} rx={16} fill={COLORS.white} />
      <Path d="M74 54h44" stroke={COLORS.violet300} strokeWidth={8} />
      <Path d="M74 76h26M74 98h18M74 120h28" stroke={COLORS.violet100} strokeWidth={8} />
      <Path d="m166 122 26 27" stroke={COLORS.violet900} strokeWidth={14} />
      <Circle
        cx={140}
        cy={95}
        r={35}
        fill={COLORS.white}
        stroke={COLORS.violet600}
        strokeWidth={10}
      />
      <Circle cx={140} cy={95} r={23} fill={COLORS.violet100} />
      <Path d="M126 92a15 15 0 0 1 12-12" stroke={COLORS.white} strokeWidth={5} />
      <Circle cx={182} cy={42} r={13} fill={COLORS.yellow} />
      <Path d="M182 36v12m-6-6h12" stroke={COLORS.violet900} strokeWidth={3.5} />
    </>
  );
}
