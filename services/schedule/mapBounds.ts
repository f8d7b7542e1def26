import type { Position } from '@/domain/visits/locations';
import type { RouteMapProps } from './nativeViews';

/** Keeps markers clear of the map's edges, the day's total and the attribution. */
export const MAP_PADDING = { paddingTop: 56, paddingBottom: 34, paddingLeft: 40, paddingRight: 40 };

/** About 200 metres, so that a single stop is framed with its surrounding streets. */
const MARGIN_DEGREES = 0.002;

/** Returns the north-east and south-west corners of the area that holds every marker and line. */
export function getMapBounds({ markers, lines }: Pick<RouteMapProps, 'markers' | 'lines'>): {
  ne: Position;
  sw: Position;
} {
  const positions = [
    ...markers.map(({ position }) => position),
    ...lines.flatMap(({ path }) => path),
  ];
  const longitudes = positions.map(([lng]) => lng);
  const latitudes = positions.map(([, lat]) => lat);
  return {
    ne: [Math.max(...longitudes) + MARGIN_DEGREES, Math.max(...latitudes) + MARGIN_DEGREES],
    sw: [Math.min(...longitudes) - MARGIN_DEGREES, Math.min(...latitudes) - MARGIN_DEGREES],
  };
}
