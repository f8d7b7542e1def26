import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';

export function ErrorArtwork(): ReactElement {
  return (
    <>
      <Rect x={48} y={36} width={132} height={104} rx={16} fill={COLORS.white} />
      <Path d="M48 52a16 16 0 0 1 16-16h100a16 16 0 0 1 16 16v8H48z" fill={COLORS.violet600} />
      <Path d="M64 48h.1m12 0h.1m12 0h.1" stroke={COLORS.violet300} strokeWidth={7} />
      <Path d="M90 85v5m36-5v5m-34 26q16-13 32 0" stroke={COLORS.violet500} strokeWidth={6} />
      <Path d="m174 98 30 52h-60z" fill={COLORS.yellow} stroke={COLORS.yellow} strokeWidth={12} />
      <Path d="M174 114v17m0 12v.1" stroke={COLORS.violet900} strokeWidth={6} />
    </>
  );
}
