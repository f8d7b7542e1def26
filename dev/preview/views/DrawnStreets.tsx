import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/components/common/theme/useColors';
import { useIsDark } from '@/components/common/theme/useIsDark';

const PARKS_PATH =
  'M18 40q30-22 62-4t10 44q-26 22-58 4T18 40ZM196 6l34 6-4 24-34-6ZM118 140q26-10 44 6t-4 34h-46ZM300 132l44 8-6 30-44-8Z';
const RIVER_PATH = 'M-10 14C50 10 80 52 140 62s80 50 130 54 70-8 100 8';
const HIGHWAYS_PATH = 'M84-10C74 50 44 110 30 190M246-10c-6 70-40 120-50 200';

function createGridPath(spacing: number): string {
  const offsets = Array.from(
    { length: Math.ceil(560 / spacing) },
    (_, index) => index * spacing - 100,
  );
  return offsets.map((offset) => `M${offset} -100V300M-100 ${offset}H460`).join('');
}

export function DrawnStreets(): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={180} fill={isDark ? colors.surface : colors.surfaceMuted} />
      <G transform="rotate(12 180 90)" stroke={isDark ? colors.border : colors.surface} fill="none">
        <Path d={createGridPath(19)} strokeWidth={1.2} />
        <Path d={createGridPath(76)} strokeWidth={3.5} />
      </G>
      <Path d={PARKS_PATH} fill={colors.successSubtle} />
      <Path d={PARKS_PATH} fill={colors.successSolid} opacity={0.08} />
      <G fill="none">
        <Path d={RIVER_PATH} stroke={colors.infoSubtle} strokeWidth={13} />
        <Path d={RIVER_PATH} stroke={colors.info} strokeWidth={13} opacity={0.16} />
        <Path
          d={HIGHWAYS_PATH}
          stroke={isDark ? colors.borderStrong : colors.warningSolid}
          strokeWidth={4}
          opacity={0.3}
        />
      </G>
    </Svg>
  );
}
