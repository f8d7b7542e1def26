import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function InboxArtwork(): ReactElement {
  return (
    <>
      <Path d="M62 84l52-36 52 36v68H62z" fill={COLORS.white} />
      <Path d="M62 84l52-36 52 36z" fill={COLORS.violet100} />
      <Path d="M50 87l64-45 64 45" stroke={COLORS.violet600} strokeWidth={9} />
      <Circle cx={114} cy={69} r={6} fill={COLORS.white} />
      <Rect x={100} y={98} width={28} height={56} rx={5} fill={COLORS.violet500} />
      <Rect x={106} y={105} width={16} height={14} rx={3} fill={COLORS.violet100} />
      <Circle cx={122} cy={130} r={2} fill={COLORS.yellow} />
      <Path d="M64 88v64M164 88v64" stroke={COLORS.violet300} strokeWidth={6} />
      <Path
        d="M66 130h25m-17 0v22m8-22v22m9-22v22M137 130h25m-25 0v22m9-22v22m8-22v22"
        stroke={COLORS.violet300}
        strokeWidth={3}
      />
      <Circle cx={144} cy={106} r={11} fill={COLORS.yellow} fillOpacity={0.28} />
      <Path d="M144 85v15" stroke={COLORS.violet900} strokeWidth={2} />
      <Rect x={139.5} y={100} width={9} height={12} rx={4} fill={COLORS.yellow} />
      <Rect x={52} y={150} width={124} height={8} rx={4} fill={COLORS.violet600} />
      <Rect x={90} y={158} width={48} height={7} rx={3.5} fill={COLORS.violet300} />
      <Path
        d="M192 144c-11-6-12-17-9-23 7 4 10 13 9 23Zm0 0c0-13 4-21 12-25 2 9-2 20-12 25Z"
        fill={COLORS.green}
      />
      <Path d="M183 143h18l-3 15h-12z" fill={COLORS.violet900} />
      <Path
        d="M172 16h36a13 13 0 0 1 13 13v10a13 13 0 0 1-13 13h-26l-12 10V52a13 13 0 0 1-11-13V29a13 13 0 0 1 13-13Z"
        fill={COLORS.yellow}
      />
      <Path d="M177 34h.1m13 0h.1m13 0h.1" stroke={COLORS.violet900} strokeWidth={7} />
    </>
  );
}
