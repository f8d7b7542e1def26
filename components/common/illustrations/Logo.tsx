import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/colors';
import { SHADOWS } from '@/constants/layout';

interface LogoProps {
  size?: number;
  /** A violet mark on a white tile, for use on a gradient. */
  isInverted?: boolean;
}

export function Logo({ size = 88, isInverted = false }: LogoProps): ReactElement {
  const tileColor = isInverted ? COLORS.white : COLORS.violet600;
  const markColor = isInverted ? COLORS.violet600 : COLORS.white;
  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size, borderRadius: size / 4, backgroundColor: tileColor },
        isInverted && SHADOWS.drag,
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M18 41 48 19l30 22" stroke={markColor} strokeWidth={7.5} />
          <Path
            d="M37 42h22a10 10 0 0 1 10 10v9a10 10 0 0 1-10 10H46l-9.5 8c-1 .8-2.5.1-2.5-1.2v-7.3A10 10 0 0 1 27 61v-9a10 10 0 0 1 10-10Z"
            fill={markColor}
          />
          <Path d="M39 53.5v6M48 50.5v12M57 53.5v6" stroke={tileColor} strokeWidth={4.4} />
        </G>
      </Svg>
    </View>
  );
}
