import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function TasksArtwork(): ReactElement {
  return (
    <>
      <Rect x={70} y={28} width={100} height={130} rx={16} fill={COLORS.white} />
      <Rect x={98} y={19} width={44} height={20} rx={9} fill={COLORS.violet600} />
      <Circle cx={120} cy={29} r={3.5} fill={COLORS.white} />
      <Circle cx={93} cy={64} r={9} fill={COLORS.green} />
      <Circle cx={93} cy={94} r={9} fill={COLORS.green} />
      <Circle cx={93} cy={124} r={9} fill={COLORS.green} />
      <Path
        d="m89 64 3 3 5-6m-8 33 3 3 5-6m-8 33 3 3 5-6"
        stroke={COLORS.white}
        strokeWidth={2.5}
      />
      <Path d="M112 64h40m-40 30h32m-32 30h22" stroke={COLORS.violet100} strokeWidth={8} />
      <Circle cx={172} cy={130} r={27} fill={COLORS.yellow} />
      <Path d="m160 130 9 9 16-18" stroke={COLORS.violet900} strokeWidth={6} />
      <Path
        d="M188 88l5-9m9 21 9-4M52 92l-8-5m10-11-3-8"
        stroke={COLORS.violet300}
        strokeWidth={4}
      />
    </>
  );
}
