import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

const FRAME_STYLE = { width: '100%', aspectRatio: 390 / 138, marginBottom: -RADII.sheet } as const;

/** A row of houses on a gradient. Extends behind the rounded corners of the next sibling. */
export function StreetIllustration(): ReactElement {
  return (
    <View aria-hidden style={FRAME_STYLE}>
      <Svg width="100%" height="100%" viewBox="0 0 390 138">
        <Path
          d="M-26 62 22 28l48 34v76h-96zM204 66l42-34 43 34v72h-85z"
          fill={COLORS.violet700}
          fillOpacity={0.6}
        />
        <Path d="M84 40l52-34 52 34v98H84zM304 46l52-34 52 34v92H304z" fill={COLORS.violet700} />
        <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M-32 66 22 28l54 38M198 70l48-38 49 38" stroke={COLORS.violet400} />
          <Path d="M78 44l58-38 58 38M298 50l58-38 58 38" stroke={COLORS.violet300} />
        </G>
        <G fill={COLORS.violet400}>
          <Rect x={12} y={76} width={20} height={62} rx={4} />
          <Rect x={45} y={78} width={13} height={15} rx={4} />
          <Rect x={96} y={56} width={13} height={15} rx={4} />
          <Rect x={163} y={56} width={13} height={15} rx={4} />
          <Rect x={216} y={82} width={13} height={15} rx={4} />
          <Rect x={236} y={80} width={20} height={58} rx={4} />
          <Rect x={263} y={82} width={13} height={15} rx={4} />
          <Rect x={346} y={60} width={20} height={78} rx={4} />
          <Rect x={383} y={62} width={13} height={15} rx={4} />
        </G>
        <G fill={COLORS.yellow}>
          <Rect x={126} y={54} width={20} height={84} rx={4} />
          <Rect x={316} y={62} width={13} height={15} rx={4} />
        </G>
      </Svg>
    </View>
  );
}
