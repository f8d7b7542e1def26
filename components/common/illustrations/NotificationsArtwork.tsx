import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function NotificationsArtwork(): ReactElement {
  return (
    <>
      <Rect
        x={80}
        y={18}
        width={80}
        height={146}
        rx={18}
        fill={COLORS.white}
        stroke={COLORS.violet600}
        strokeWidth={6}
      />
      <Path d="M112 30h16" stroke={COLORS.violet600} strokeWidth={5} />
      <Circle cx={120} cy={100} r={7} fill={COLORS.violet900} />
      <Path
        d="M120 52c12 0 19 9 19 20 0 12 3 15 6 19 2 3 0 6-3 6H98c-3 0-5-3-3-6 3-4 6-7 6-19 0-11 7-20 19-20Z"
        fill={COLORS.yellow}
      />
      <Circle cx={102} cy={138} r={10} fill={COLORS.red} />
      <Circle cx={138} cy={138} r={10} fill={COLORS.green} />
      <Path d="m134 138 3 3 5-6M98 138h8" stroke={COLORS.white} strokeWidth={2.5} />
      <Path
        d="M66 68q-8 16 0 32M54 60q-12 24 0 48M174 68q8 16 0 32M186 60q12 24 0 48"
        stroke={COLORS.violet300}
        strokeWidth={5}
      />
    </>
  );
}
