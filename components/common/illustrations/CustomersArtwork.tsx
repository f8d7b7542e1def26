import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function CustomersArtwork(): ReactElement {
  return (
    <>
      <Rect
        x={62}
        y={32}
        width={124}
        height={84}
        rx={16}
        fill={COLORS.violet300}
        transform="rotate(6 124 74)"
      />
      <Rect x={44} y={54} width={144} height={94} rx={16} fill={COLORS.white} />
      <Circle cx={86} cy={100} r={27} fill={COLORS.violet100} />
      <Circle cx={86} cy={92} r={10} fill={COLORS.violet600} />
      <Path d="M67 119a20 17 0 0 1 38 0 27 27 0 0 1-38 0Z" fill={COLORS.violet600} />
      <Path d="M128 84h40" stroke={COLORS.violet500} strokeWidth={8} />
      <Path d="M128 102h32m-32 16h20" stroke={COLORS.violet100} strokeWidth={7} />
      <Circle cx={184} cy={138} r={20} fill={COLORS.yellow} />
      <Path d="M184 129v18m-9-9h18" stroke={COLORS.violet900} strokeWidth={4.5} />
    </>
  );
}
