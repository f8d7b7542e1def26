import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Polyline } from 'react-native-svg';
import { useColors } from '@/components/common/theme/useColors';
import type { Position } from '@/domain/visits/locations';
import { MAP_PADDING, getMapBounds } from '@/services/schedule/mapBounds';
import type { RouteMapProps } from '@/services/schedule/nativeViews';
import { DrawnStreets } from './DrawnStreets';

/** Stands in for Mapbox: the real stops and route lines, stretched over invented streets. */
export function DrawnRouteMap({ markers, lines }: RouteMapProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const {
    ne: [east, north],
    sw: [west, south],
  } = getMapBounds({ markers, lines });
  const { paddingTop, paddingBottom, paddingLeft, paddingRight } = MAP_PADDING;

  function projectPosition([lng, lat]: Position): { left: number; top: number } {
    return {
      left: paddingLeft + ((lng - west) / (east - west)) * (width - paddingLeft - paddingRight),
      top: paddingTop + ((north - lat) / (north - south)) * (height - paddingTop - paddingBottom),
    };
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View className="absolute inset-0">
        <DrawnStreets />
      </View>
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          {lines.map(({ id, path, color }) => {
            const points = path
              .map(projectPosition)
              .map(({ left, top }) => `${left},${top}`)
              .join(' ');
            return (
              <G key={id} fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Polyline points={points} stroke={colors.surface} strokeWidth={7} />
                <Polyline points={points} stroke={color} strokeWidth={4} />
              </G>
            );
          })}
        </Svg>
      </View>
      {markers.map(({ id, position, content }) => (
        <View
          key={id}
          className="absolute h-0 w-0 items-center justify-center"
          style={projectPosition(position)}
        >
          {content}
        </View>
      ))}
    </View>
  );
}
