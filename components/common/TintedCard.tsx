import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/tones';
import { SurfaceCard, type SurfaceCardProps } from './SurfaceCard';
import { useColors } from './theme/useColors';

const CORNER_STYLE = { alignSelf: 'flex-end', width: 124, height: 124 } as const;
const CORNER_DIRECTION = {
  start: { x: 1, y: 0 },
  end: { x: 0, y: 1 },
  locations: [0, 0.5],
} as const;

/** A SurfaceCard with a gradient of `tone` in its top right corner. */
export function TintedCard({
  tone,
  children,
  ...cardProps
}: SurfaceCardProps & { tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <SurfaceCard {...cardProps}>
      <View className="absolute inset-0 overflow-hidden rounded-[21px]">
        <LinearGradient
          colors={[colors[TONES[tone].background], colors.surface]}
          style={CORNER_STYLE}
          {...CORNER_DIRECTION}
        />
      </View>
      {children}
    </SurfaceCard>
  );
}
