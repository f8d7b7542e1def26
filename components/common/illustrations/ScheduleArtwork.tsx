import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function ScheduleArtwork(): ReactElement {
  return (
    <>
      <Rect x={52} y={30} width={98} height={96} rx={16} fill={COLORS.white} />
      <Path d="M52 46a16 16 0 0 1 16-16h66a16 16 0 0 1 16 16v10H52z" fill={COLORS.violet600} />
      <Path d="M78 23v15m46-15v15" stroke={COLORS.violet300} strokeWidth={7} />
      <Path
        d="M72 73h4m23 0h4m23 0h4M72 91h4m23 0h4M72 109h4"
        stroke={COLORS.violet100}
        strokeWidth={10}
      />
      <Path d="M50 160h156M66 139h20" stroke={COLORS.violet300} strokeWidth={4} />
      <Path
        d="M108 96h58c4 0 8 2 10 6l11 18c7 1 11 5 11 12v10a6 6 0 0 1-6 6h-88a6 6 0 0 1-6-6v-36a10 10 0 0 1 10-10Z"
        fill={COLORS.violet500}
      />
      <Path d="M156 104h10l11 17h-21z" fill={COLORS.white} />
      <Path d="m114 122 13-10 13 10" stroke={COLORS.white} strokeWidth={4} />
      <Circle
        cx={120}
        cy={148}
        r={7.5}
        fill={COLORS.white}
        stroke={COLORS.violet900}
        strokeWidth={7}
      />
      <Circle
        cx={176}
        cy={148}
        r={7.5}
        fill={COLORS.white}
        stroke={COLORS.violet900}
        strokeWidth={7}
      />
      <Path d="M186 76s-18-17-18-31a18 18 0 0 1 36 0c0 14-18 31-18 31Z" fill={COLORS.yellow} />
      <Circle cx={186} cy={45} r={6.5} fill={COLORS.violet900} />
    </>
  );
}
