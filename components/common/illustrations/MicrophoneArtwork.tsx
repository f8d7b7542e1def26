import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function MicrophoneArtwork(): ReactElement {
  return (
    <>
      <Circle cx={120} cy={92} r={58} fill={COLORS.white} />
      <Rect x={102} y={48} width={36} height={62} rx={18} fill={COLORS.violet500} />
      <Path d="M114 67h12m-12 10h12m-12 10h12" stroke={COLORS.violet100} strokeWidth={3.5} />
      <Path
        d="M91 92a29 29 0 0 0 58 0m-29 30v13m-13 0h26"
        stroke={COLORS.violet900}
        strokeWidth={6}
      />
      <Path d="M50 78v28M38 85v14M190 78v28M202 85v14" stroke={COLORS.violet300} strokeWidth={6} />
      <Circle cx={168} cy={44} r={19} fill={COLORS.yellow} />
      <Path d="m160 44 6 6 11-12" stroke={COLORS.violet900} strokeWidth={4.5} />
    </>
  );
}
