import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function BoardArtwork(): ReactElement {
  return (
    <>
      <Rect x={44} y={34} width={152} height={116} rx={16} fill={COLORS.white} />
      <Path d="M44 50a16 16 0 0 1 16-16h120a16 16 0 0 1 16 16v8H44z" fill={COLORS.violet600} />
      <Path d="M60 46h22m24 0h22m24 0h22" stroke={COLORS.violet300} strokeWidth={5} />
      <Rect x={54} y={68} width={38} height={22} rx={7} fill={COLORS.violet100} />
      <Rect x={54} y={95} width={38} height={22} rx={7} fill={COLORS.violet100} />
      <Rect x={54} y={122} width={38} height={18} rx={7} fill={COLORS.violet100} />
      <Rect x={101} y={68} width={38} height={22} rx={7} fill={COLORS.violet500} />
      <Path d="M109 79h18" stroke={COLORS.white} strokeWidth={4} />
      <Path
        d="M108 96h24a6 6 0 0 1 6 6v9a6 6 0 0 1-6 6h-24a6 6 0 0 1-6-6v-9a6 6 0 0 1 6-6Z"
        stroke={COLORS.violet300}
        strokeWidth={2}
        strokeDasharray="4 5"
      />
      <Rect x={148} y={68} width={38} height={22} rx={7} fill={COLORS.violet100} />
      <Rect
        x={146}
        y={100}
        width={62}
        height={38}
        rx={10}
        fill={COLORS.yellow}
        transform="rotate(-8 168 112)"
      />
      <Path
        d="M157 113h34m-34 12h18"
        stroke={COLORS.violet900}
        strokeWidth={4.5}
        transform="rotate(-8 168 112)"
      />
      <Circle cx={194} cy={36} r={15} fill={COLORS.green} />
      <Path d="m187.5 36 4.5 5 9-10" stroke={COLORS.white} strokeWidth={4} />
    </>
  );
}
